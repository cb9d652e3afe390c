import { DEMO_ARTISTS } from './demoArtists';
import { DEMO_NEWS } from './demoNews';
import { DEMO_PRODUCTS } from './demoProducts';
import { getCoverPath } from './mediaPaths';
import { seedMember } from './seedMember';
import { seedProduct, type SeedOptions } from './seedProduct';
import { MEMBER_WITHOUT_PURCHASES, TEST_MEMBERS } from './testMembers';

/** One request writes this member and none can delete it, so it can mark a complete seed. */
const SENTINEL_MEMBER = MEMBER_WITHOUT_PURCHASES;

interface CatalogSeedOptions extends SeedOptions {
  /** Seeds an already seeded database again, as needed when the server has lost its media files. */
  force?: boolean;
}

/** Every request is idempotent, so an interrupted seed is completed by running it again. */
export async function seedDemoCatalog(options: CatalogSeedOptions): Promise<void> {
  const { adminClient, force } = options;
  if (!force && (await adminClient.getMember(SENTINEL_MEMBER.memberId))) return;

  for (const { id, imageName, ...artist } of DEMO_ARTISTS) {
    await adminClient.putArtist(id, artist);
    if (imageName) await adminClient.putArtistImage(id, getCoverPath(imageName));
  }
  for (const product of DEMO_PRODUCTS) {
    await seedProduct(options, product);
    await adminClient.putProductCover(product.id, getCoverPath(product.id));
  }
  for (const { id, imageName, ...newsItem } of DEMO_NEWS) {
    await adminClient.putNews(id, newsItem);
    await adminClient.putNewsImage(id, getCoverPath(imageName));
  }
  const otherMembers = TEST_MEMBERS.filter((member) => member !== SENTINEL_MEMBER);
  for (const member of [...otherMembers, SENTINEL_MEMBER]) {
    await seedMember(adminClient, member);
  }
}
