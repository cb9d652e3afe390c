import { launchMemberApp, refreshPurchases } from '@test/downloads';
import { buildProduct } from '@test/factories';

const INELIGIBLE_PRODUCT = buildProduct({ multiDeviceEligible: false });

async function publishProducts(app, products) {
  app.server.data.products = products;
  await refreshPurchases(app);
}

function listFormerlyEligibleIds({ purchasesStore }) {
  return purchasesStore.getState().formerlyEligibleIds;
}

describe('formerlyEligibleIds', () => {
  test('keeps a product that became ineligible through a relaunch and a later change', async () => {
    const firstLaunch = await launchMemberApp();
    await publishProducts(firstLaunch, [INELIGIBLE_PRODUCT]);
    const app = await firstLaunch.relaunch();

    await publishProducts(app, [INELIGIBLE_PRODUCT, buildProduct({ id: 'second' })]);

    expect(listFormerlyEligibleIds(app)).toEqual(['product-1']);
  });

  test('omits a product that was never eligible', async () => {
    const app = await launchMemberApp({ products: [INELIGIBLE_PRODUCT] });

    await publishProducts(app, [INELIGIBLE_PRODUCT, buildProduct({ id: 'second' })]);

    expect(listFormerlyEligibleIds(app)).toEqual([]);
  });

  test('omits a product that is eligible again', async () => {
    const app = await launchMemberApp();
    await publishProducts(app, [INELIGIBLE_PRODUCT]);

    await publishProducts(app, [buildProduct()]);

    expect(listFormerlyEligibleIds(app)).toEqual([]);
  });
});
