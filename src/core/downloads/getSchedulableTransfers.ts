import { memoizeByReference } from '@/core/collections/memoizeByReference';

import { MAX_ACTIVE_TRANSFERS } from './planTransitions';
import { getTask, isPending, type Transfer } from './transfer';

const isUnstartedBacklog = memoizeByReference((transfers: Transfer[]) =>
  transfers.every(
    ({ priority, state, failureCount }) =>
      priority === 'backlog' && state.status === 'queued' && failureCount === 0,
  ),
);

/**
 * Omits the products that scheduling cannot change: those that failed and have no task, and those
 * that wait behind a full set of other transfers. A long backlog then costs little more than a
 * short one.
 */
export function getSchedulableTransfers(transfersByProduct: Iterable<Transfer[]>): Transfer[] {
  const schedulableLists: Transfer[][] = [];
  let unstartedCount = 0;
  for (const transfers of transfersByProduct) {
    if (isUnstartedBacklog(transfers)) {
      if (unstartedCount >= MAX_ACTIVE_TRANSFERS) continue;
      unstartedCount += transfers.length;
    }
    if (transfers.some((transfer) => isPending(transfer) || getTask(transfer)))
      schedulableLists.push(transfers);
  }
  return schedulableLists.flat();
}
