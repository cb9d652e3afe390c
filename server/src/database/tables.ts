import type { ColumnType, Generated } from 'kysely';
import type { ThemeSong } from '../catalog/catalogSchemas.ts';
import type { NewsItem } from '../news/newsSchemas.ts';
import type { MediaQuality, ProductType, PurchaseChannel } from '../purchases/eligibility.ts';

/** MySQL returns a BOOLEAN as an integer. */
type BooleanColumn = ColumnType<0 | 1, boolean, boolean>;

/** Names are snake_case in SQL. A DATE column is a `YYYY-MM-DD` string; a DATETIME is UTC. */
export interface Tables {
  members: {
    memberId: string;
    accountId: string;
    email: string;
    passwordHash: string | null;
    displayName: string;
    clubMember: BooleanColumn;
    revision: Generated<number>;
  };
  authorizationCodes: {
    codeHash: Buffer;
    memberId: string;
    codeChallenge: string;
    expiresAt: Date;
  };
  sessions: {
    idHash: Buffer;
    memberId: string;
    deviceId: string;
    accessTokenHash: Buffer;
    accessTokenExpiresAt: Date;
    refreshTokenHash: Buffer;
    previousRefreshTokenHash: Buffer | null;
    expiresAt: Date;
  };
  deviceKeys: { memberId: string; deviceId: string; deviceKey: Buffer };
  carryOverRegistrations: { memberId: string; deviceId: string; registeredAt: Date };
  catalogRevision: { revision: number };
  artists: {
    id: string;
    name: string;
    phoneticName: string | null;
    externalArtistId: number | null;
    imageDigest: string | null;
  };
  follows: { memberId: string; artistId: string };
  products: {
    id: string;
    type: ProductType;
    title: string;
    artistId: string;
    releaseDate: string;
    multiDeviceEligible: BooleanColumn;
    carryOverEligible: BooleanColumn;
    themeSongCategory: ThemeSong['category'] | null;
    themeSongTitle: string | null;
    coverDigest: string | null;
    seedColor: string | null;
  };
  tracks: {
    id: string;
    productId: string;
    title: string;
    phoneticTitle: string | null;
    artistName: string | null;
    discNumber: number;
    trackNumber: number;
    lyricsRevision: Generated<number>;
  };
  trackMedia: {
    trackId: string;
    quality: MediaQuality;
    digest: string;
    byteLength: number;
    durationMs: number;
    bitDepth: number | null;
    sampleRateHz: number | null;
  };
  lyrics: { trackId: string; linesJson: string };
  purchases: {
    memberId: string;
    productId: string;
    purchasedAt: Date;
    purchaseChannel: PurchaseChannel;
  };
  news: {
    id: string;
    artistId: string;
    kind: NewsItem['kind'];
    title: string;
    date: string;
    body: string | null;
    linkUrl: string | null;
    productId: string | null;
    imageDigest: string | null;
  };
}
