import type { MemberApi } from '@/api/createMemberApi';
import type { DownloadGrant } from '@/api/types';
import { getTask, isPending, type Transfer } from '@/core/downloads/transfer';

export type GrantCache = ReturnType<typeof createGrantCache>;

function getCacheKey({ productId, quality }: Transfer): string {
  return `${productId}/${quality}`;
}

/** Lets the tracks of a product share one request for their file URLs. */
export function createGrantCache(memberApi: MemberApi) {
  const grants = new Map<string, Promise<DownloadGrant & { grantedAt: number }>>();

  async function fetchGrant({ productId, quality }: Transfer) {
    return { ...(await memberApi.fetchDownloadGrant(productId, quality)), grantedAt: Date.now() };
  }

  return {
    getGrant(transfer: Transfer) {
      const grant = grants.get(getCacheKey(transfer)) ?? fetchGrant(transfer);
      grants.set(getCacheKey(transfer), grant);
      return grant;
    },

    evictGrant(transfer: Transfer): void {
      grants.delete(getCacheKey(transfer));
    },

    /** A later download must ask again, because the product's eligibility may have changed. */
    evictUnusedGrants(transfers: readonly Transfer[]): void {
      const usedKeys = new Set(
        transfers
          .filter(isPending)
          .filter((transfer) => transfer.state.status === 'starting' || getTask(transfer))
          .map(getCacheKey),
      );
      for (const key of grants.keys()) {
        if (!usedKeys.has(key)) grants.delete(key);
      }
    },
  };
}
