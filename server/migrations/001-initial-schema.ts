import { sql, type Kysely } from 'kysely';

const ID = 'VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin';
const DIGEST = 'CHAR(64) CHARACTER SET ascii COLLATE ascii_bin';
// Insensitive to case, accents, width and kana type, and available in both MySQL and MariaDB.
const SEARCHABLE_NAME = 'VARCHAR(255) COLLATE utf8mb4_unicode_520_ci';
const TABLE_OPTIONS = 'ENGINE = InnoDB CHARACTER SET utf8mb4 COLLATE utf8mb4_bin';

const TABLE_DEFINITIONS = [
  `members (
    member_id ${ID} PRIMARY KEY,
    account_id ${ID} NOT NULL,
    email VARCHAR(254) NOT NULL UNIQUE,
    password_hash VARCHAR(255),
    display_name VARCHAR(255) NOT NULL,
    club_member BOOLEAN NOT NULL,
    revision BIGINT NOT NULL DEFAULT 0
  )`,
  `authorization_codes (
    code_hash BINARY(32) PRIMARY KEY,
    member_id ${ID} NOT NULL,
    code_challenge CHAR(43) NOT NULL,
    expires_at DATETIME(3) NOT NULL,
    FOREIGN KEY (member_id) REFERENCES members (member_id) ON DELETE CASCADE
  )`,
  `sessions (
    id_hash BINARY(32) PRIMARY KEY,
    member_id ${ID} NOT NULL,
    device_id ${ID} NOT NULL,
    access_token_hash BINARY(32) NOT NULL UNIQUE,
    access_token_expires_at DATETIME(3) NOT NULL,
    refresh_token_hash BINARY(32) NOT NULL,
    previous_refresh_token_hash BINARY(32),
    expires_at DATETIME(3) NOT NULL,
    INDEX (expires_at),
    FOREIGN KEY (member_id) REFERENCES members (member_id) ON DELETE CASCADE
  )`,
  // rate-limiter-flexible defines these columns and their order.
  `sign_in_attempts (
    \`key\` VARCHAR(255) PRIMARY KEY,
    points INT NOT NULL DEFAULT 0,
    expire BIGINT UNSIGNED,
    INDEX (expire)
  )`,
  `device_keys (
    member_id ${ID} NOT NULL,
    device_id ${ID} NOT NULL,
    device_key BINARY(32) NOT NULL,
    PRIMARY KEY (member_id, device_id),
    FOREIGN KEY (member_id) REFERENCES members (member_id) ON DELETE CASCADE
  )`,
  `carry_over_registrations (
    member_id ${ID} NOT NULL,
    device_id ${ID} NOT NULL,
    registered_at DATETIME(3) NOT NULL,
    PRIMARY KEY (member_id, device_id),
    FOREIGN KEY (member_id) REFERENCES members (member_id) ON DELETE CASCADE
  )`,
  `catalog_revision (
    id TINYINT PRIMARY KEY,
    revision BIGINT NOT NULL
  )`,
  `artists (
    id ${ID} PRIMARY KEY,
    name ${SEARCHABLE_NAME} NOT NULL,
    phonetic_name ${SEARCHABLE_NAME},
    external_artist_id BIGINT,
    image_digest ${DIGEST},
    INDEX (name)
  )`,
  `follows (
    member_id ${ID} NOT NULL,
    artist_id ${ID} NOT NULL,
    PRIMARY KEY (member_id, artist_id),
    FOREIGN KEY (member_id) REFERENCES members (member_id) ON DELETE CASCADE,
    FOREIGN KEY (artist_id) REFERENCES artists (id)
  )`,
  `products (
    id ${ID} PRIMARY KEY,
    type VARCHAR(32) NOT NULL,
    title VARCHAR(255) NOT NULL,
    artist_id ${ID} NOT NULL,
    release_date DATE NOT NULL,
    multi_device_eligible BOOLEAN NOT NULL,
    carry_over_eligible BOOLEAN NOT NULL,
    theme_song_category VARCHAR(16),
    theme_song_title VARCHAR(255),
    cover_digest ${DIGEST},
    seed_color CHAR(7),
    INDEX (artist_id, release_date, id),
    FOREIGN KEY (artist_id) REFERENCES artists (id)
  )`,
  `tracks (
    id ${ID} PRIMARY KEY,
    product_id ${ID} NOT NULL,
    title VARCHAR(255) NOT NULL,
    phonetic_title VARCHAR(255),
    artist_name VARCHAR(255),
    disc_number SMALLINT NOT NULL,
    track_number SMALLINT NOT NULL,
    lyrics_revision BIGINT NOT NULL DEFAULT 0,
    INDEX (product_id, disc_number, track_number),
    FOREIGN KEY (product_id) REFERENCES products (id)
  )`,
  `track_media (
    track_id ${ID} NOT NULL,
    quality VARCHAR(16) NOT NULL,
    digest ${DIGEST} NOT NULL,
    byte_length BIGINT NOT NULL,
    duration_ms BIGINT NOT NULL,
    bit_depth SMALLINT,
    sample_rate_hz INT,
    PRIMARY KEY (track_id, quality),
    FOREIGN KEY (track_id) REFERENCES tracks (id) ON DELETE CASCADE
  )`,
  `lyrics (
    track_id ${ID} PRIMARY KEY,
    lines_json MEDIUMTEXT NOT NULL,
    FOREIGN KEY (track_id) REFERENCES tracks (id) ON DELETE CASCADE
  )`,
  `purchases (
    member_id ${ID} NOT NULL,
    product_id ${ID} NOT NULL,
    purchased_at DATETIME(3) NOT NULL,
    purchase_channel VARCHAR(16) NOT NULL,
    PRIMARY KEY (member_id, product_id),
    INDEX (member_id, purchase_channel),
    FOREIGN KEY (member_id) REFERENCES members (member_id) ON DELETE CASCADE,
    FOREIGN KEY (product_id) REFERENCES products (id)
  )`,
  `news (
    id ${ID} PRIMARY KEY,
    artist_id ${ID} NOT NULL,
    kind VARCHAR(16) NOT NULL,
    title VARCHAR(255) NOT NULL,
    date DATE NOT NULL,
    body TEXT,
    link_url VARCHAR(2000),
    product_id ${ID},
    image_digest ${DIGEST},
    INDEX (artist_id, date, id),
    FOREIGN KEY (artist_id) REFERENCES artists (id),
    FOREIGN KEY (product_id) REFERENCES products (id)
  )`,
];

// MySQL commits each DDL statement, so every step is repeatable after an interrupted run.
export async function up(database: Kysely<unknown>): Promise<void> {
  for (const definition of TABLE_DEFINITIONS) {
    await sql.raw(`CREATE TABLE IF NOT EXISTS ${definition} ${TABLE_OPTIONS}`).execute(database);
  }
  await sql`INSERT IGNORE INTO catalog_revision (id, revision) VALUES (1, 0)`.execute(database);
}
