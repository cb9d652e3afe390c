import { selectHasData } from '@/stores/syncState';
import { buildAccount, buildProduct } from '@test/factories';
import { flushPromises } from '@test/flushPromises';
import { launchTestApp } from '@test/launchTestApp';

function launchWithPurchase(options = {}) {
  return launchTestApp({ isSignedIn: true, products: [buildProduct({ id: 'first' })], ...options });
}

function listProductIds({ purchasesStore }) {
  return purchasesStore.getState().products.map((product) => product.id);
}

test('fetches the data after a sign-in', async () => {
  expect(listProductIds(await launchWithPurchase())).toEqual(['first']);
});

test('shows the saved copy at a launch without a connection', async () => {
  const app = await launchWithPurchase({ connectionType: 'offline' });

  const { purchasesStore } = await app.relaunch();

  expect(purchasesStore.getState()).toMatchObject({
    products: [{ id: 'first' }],
    refreshError: 'offline',
  });
});

test('refreshes on returning to the app', async () => {
  const app = await launchWithPurchase();
  app.platform.foregroundMonitor.setForeground(false);
  app.server.data.products.unshift(buildProduct({ id: 'second' }));

  app.platform.foregroundMonitor.setForeground(true);
  await flushPromises();

  expect(listProductIds(app)).toEqual(['second', 'first']);
});

test('refreshes when the connection returns', async () => {
  const { platform, purchasesStore } = await launchWithPurchase({ connectionType: 'offline' });

  platform.networkMonitor.setConnectionType('metered');
  await flushPromises();

  expect(purchasesStore.getState().refreshError).toBeUndefined();
});

test('keeps the same objects when the server reports no change', async () => {
  const { purchasesService, purchasesStore } = await launchWithPurchase();
  const { products } = purchasesStore.getState();

  await purchasesService.refresh();

  expect(purchasesStore.getState().products).toBe(products);
});

test('keeps the data when the server answers with an error', async () => {
  const { purchasesService, purchasesStore, server } = await launchWithPurchase();
  jest.spyOn(server, 'handleRequest').mockResolvedValue({ status: 503 });

  await purchasesService.refresh();

  expect(purchasesStore.getState()).toMatchObject({
    products: [{ id: 'first' }],
    refreshError: 'failed',
  });
});

test('reports no data when the saved copy is unreadable', async () => {
  const app = await launchWithPurchase({ connectionType: 'offline' });
  app.phone.keyValueStorage.values.set('members/member-1/purchases', 'corrupt');

  const { purchasesStore } = await app.relaunch();

  expect(selectHasData(purchasesStore.getState())).toBe(false);
});

test('ignores a response that arrives after sign-out', async () => {
  const app = await launchWithPurchase();
  app.server.data.products.push(buildProduct({ id: 'second' }));
  app.server.setResponseMode('slow');
  void app.purchasesService.refresh();
  await flushPromises();

  await app.sessionService.signOut();
  await jest.runOnlyPendingTimersAsync();

  expect(app.purchasesStore.getState()).toEqual(app.purchasesStore.getInitialState());
});

test("never shows one member's saved copy to another", async () => {
  const app = await launchWithPurchase();
  await app.sessionService.signOut();
  Object.assign(app.server.data, { account: buildAccount({ memberId: 'member-2' }), products: [] });
  const shownProducts = [];
  app.purchasesStore.subscribe(({ products }) => shownProducts.push(...products));

  await app.signInService.signIn();
  await flushPromises();

  expect(shownProducts).toEqual([]);
});
