import { isPending, type Transfer } from './transfer';
import { isInBackoff, pauseTransfer, requeueTransfer, runTransfer } from './transitions';

// JavaScript may be suspended in the background, so the operating system gets work in advance.
export const MAX_ACTIVE_TRANSFERS = 20;
// iOS runs four tasks and holds the rest, so a requested transfer needs most of the backlog paused.
const MAX_BACKLOG_BESIDE_REQUESTED = 2;

export interface SchedulingConditions {
  now: number;
  /** There is a `WaitReason`. */
  isWaiting: boolean;
  allowsMeteredConnection: boolean;
  /** The purchases list, which provides the metadata of a finished download, is loaded. */
  canSave: boolean;
}

/** Returns the transfers that may use the network now. `transfers` is in queue order. */
function selectActiveTransfers(
  transfers: readonly Transfer[],
  { now, isWaiting }: SchedulingConditions,
): Transfer[] {
  if (isWaiting) return [];
  const dueTransfers = transfers.filter(
    (transfer) => isPending(transfer) && !isInBackoff(transfer, now),
  );
  const requestedTransfers = dueTransfers.filter(({ priority }) => priority === 'requested');
  const backlogTransfers = dueTransfers.filter(({ priority }) => priority === 'backlog');
  const backlogLimit =
    requestedTransfers.length > 0 ? MAX_BACKLOG_BESIDE_REQUESTED : MAX_ACTIVE_TRANSFERS;
  return requestedTransfers
    .concat(backlogTransfers.slice(0, backlogLimit))
    .slice(0, MAX_ACTIVE_TRANSFERS);
}

function advanceTransfer(
  transfer: Transfer,
  isActive: boolean,
  conditions: SchedulingConditions,
): Transfer {
  const { state } = transfer;
  switch (state.status) {
    case 'queued':
      return isActive ? { ...transfer, state: { status: 'starting' } } : transfer;
    case 'starting':
      return isActive ? transfer : requeueTransfer(transfer);
    case 'running':
    case 'paused':
      // The value is fixed for the life of a task, so a change needs a new one.
      if (state.task.allowsMeteredConnection !== conditions.allowsMeteredConnection) {
        return requeueTransfer(transfer);
      }
      if (state.status === 'running')
        return isActive ? transfer : pauseTransfer(transfer, state.task);
      return isActive ? runTransfer(transfer, state.task, conditions.now) : transfer;
    case 'received':
      return conditions.canSave ? { ...transfer, state: { ...state, status: 'saving' } } : transfer;
    case 'saving':
    case 'failed':
      return transfer;
  }
}

/** A task can report a lost connection before the network monitor does, so a wait refunds retries. */
function resetRetries(transfer: Transfer): Transfer {
  const isIdle = transfer.state.status === 'queued' || transfer.state.status === 'paused';
  return isIdle && transfer.failureCount > 0
    ? { ...transfer, failureCount: 0, nextAttemptAt: 0 }
    : transfer;
}

/** Returns the new value of each transfer that `conditions` change. */
export function planTransitions(
  transfers: readonly Transfer[],
  conditions: SchedulingConditions,
): Transfer[] {
  const activeTransfers = new Set(selectActiveTransfers(transfers, conditions));
  return transfers
    .map((transfer) => advanceTransfer(transfer, activeTransfers.has(transfer), conditions))
    .map((transfer) => (conditions.isWaiting ? resetRetries(transfer) : transfer))
    .filter((transfer, index) => transfer !== transfers[index]);
}
