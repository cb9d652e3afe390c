import { createPointsLedger } from './createPointsLedger';

test.each([
  ['earns a point per 10 yen', { priceYen: 550, usesPoints: false }, 355],
  ['earns points only on the part paid in yen', { priceYen: 550, usesPoints: true }, 25],
  ['spends no more points than the price', { priceYen: 110, usesPoints: true }, 190],
])('%s', (_title, order, expectedBalance) => {
  const ledger = createPointsLedger();

  ledger.recordOrder('member-1', { productId: 'product-1', ...order });

  expect(ledger.getBalance('member-1')).toBe(expectedBalance);
});

test('counts a repeated order once', () => {
  const ledger = createPointsLedger();
  const order = { productId: 'product-1', priceYen: 550, usesPoints: false };

  ledger.recordOrder('member-1', order);
  ledger.recordOrder('member-1', order);

  expect(ledger.getBalance('member-1')).toBe(355);
});

test('keeps a separate balance per member', () => {
  const ledger = createPointsLedger();

  ledger.recordOrder('member-1', { productId: 'product-1', priceYen: 550, usesPoints: true });

  expect(ledger.getBalance('member-2')).toBe(300);
});
