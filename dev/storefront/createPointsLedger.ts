const OPENING_BALANCE = 300;
const YEN_PER_EARNED_POINT = 10;

export type PointsLedger = ReturnType<typeof createPointsLedger>;

interface Order {
  productId: string;
  priceYen: number;
  usesPoints: boolean;
}

/** Loyalty points, worth one yen each and held in memory. */
export function createPointsLedger() {
  const entries: { memberId: string; productId: string; balanceChange: number }[] = [];

  function getEntries(memberId: string) {
    return entries.filter((entry) => entry.memberId === memberId);
  }

  function getBalance(memberId: string): number {
    return getEntries(memberId).reduce((sum, entry) => sum + entry.balanceChange, OPENING_BALANCE);
  }

  function recordOrder(memberId: string, { productId, priceYen, usesPoints }: Order): void {
    if (getEntries(memberId).some((entry) => entry.productId === productId)) return;
    const spentPoints = usesPoints ? Math.min(getBalance(memberId), priceYen) : 0;
    const earnedPoints = Math.floor((priceYen - spentPoints) / YEN_PER_EARNED_POINT);
    entries.push({ memberId, productId, balanceChange: earnedPoints - spentPoints });
  }

  return { getBalance, recordOrder };
}
