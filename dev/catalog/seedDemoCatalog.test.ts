import { PRODUCT_TYPES } from '../../server/src/purchases/eligibility';
import { seedDemoCatalog } from './seedDemoCatalog';
import { MEMBER_AT_DEVICE_LIMIT } from './testMembers';

function createFakeAdminClient() {
  const members = new Map();
  return {
    getMember: async (memberId) => members.get(memberId),
    putMember: async (memberId, member) => members.set(memberId, member),
    putPurchase: jest.fn(),
    putCarryOverRegistration: jest.fn(),
    putArtist: jest.fn(),
    putArtistImage: jest.fn(),
    putProduct: jest.fn(),
    putProductCover: jest.fn(),
    putTrackMedia: jest.fn(),
    putTrackLyrics: jest.fn(),
    putNews: jest.fn(),
    putNewsImage: jest.fn(),
  };
}

function runSeed(adminClient, options) {
  return seedDemoCatalog({ adminClient, audioDirectory: 'audio', ...options });
}

test('publishes every product type', async () => {
  const adminClient = createFakeAdminClient();

  await runSeed(adminClient);

  const productTypes = adminClient.putProduct.mock.calls.map(([, product]) => product.type);
  expect(new Set(productTypes)).toEqual(new Set(PRODUCT_TYPES));
});

test('skips a seeded database', async () => {
  const adminClient = createFakeAdminClient();
  await runSeed(adminClient);
  adminClient.putArtist.mockClear();

  await runSeed(adminClient);

  expect(adminClient.putArtist).not.toHaveBeenCalled();
});

test('uploads the media again when force is true', async () => {
  const adminClient = createFakeAdminClient();
  await runSeed(adminClient);
  adminClient.putTrackMedia.mockClear();

  await runSeed(adminClient, { force: true });

  expect(adminClient.putTrackMedia).toHaveBeenCalled();
});

test('completes a seed that was interrupted after its first member', async () => {
  const adminClient = createFakeAdminClient();
  adminClient.putPurchase.mockRejectedValueOnce(new Error('ECONNRESET'));
  await expect(runSeed(adminClient)).rejects.toThrow('ECONNRESET');

  await runSeed(adminClient);

  expect(adminClient.putCarryOverRegistration).toHaveBeenCalledWith(
    MEMBER_AT_DEVICE_LIMIT.memberId,
    'work-phone',
  );
});
