import {
  getTask,
  isPending,
  type FailureReason,
  type Transfer,
  type TransferRequest,
  type TransferTask,
} from './transfer';

export const RETRY_DELAYS_MS = [2_000, 8_000, 30_000];
const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

/** A pending transfer is never duplicated or restarted: a second request can only promote it. */
export function enqueueTransfer(
  existing: Transfer | undefined,
  request: TransferRequest,
  queuePosition: number,
): Transfer {
  if (existing && isPending(existing)) {
    return request.priority === 'requested' ? { ...existing, priority: 'requested' } : existing;
  }
  return {
    ...request,
    queuePosition,
    failureCount: 0,
    nextAttemptAt: 0,
    state: { status: 'queued' },
  };
}

/** Abandons the task, if there is one, without using a retry. */
export function requeueTransfer(transfer: Transfer): Transfer {
  return { ...transfer, state: { status: 'queued' } };
}

export function runTransfer(transfer: Transfer, task: TransferTask, now: number): Transfer {
  return { ...transfer, state: { status: 'running', task, startedAt: now } };
}

export function pauseTransfer(transfer: Transfer, task: TransferTask): Transfer {
  return { ...transfer, state: { status: 'paused', task } };
}

export function markReceived(transfer: Transfer, task: TransferTask): Transfer {
  return { ...transfer, state: { status: 'received', task } };
}

export function failTransfer(transfer: Transfer, reason: FailureReason): Transfer {
  return { ...transfer, state: { status: 'failed', reason } };
}

/** Starts a backoff, or fails after the last retry. A `resumableTask` keeps its bytes. */
export function retryTransfer(
  transfer: Transfer,
  now: number,
  resumableTask?: TransferTask,
): Transfer {
  const delayMs = RETRY_DELAYS_MS[transfer.failureCount];
  if (delayMs === undefined) return failTransfer(transfer, 'error');
  return {
    ...(resumableTask ? pauseTransfer(transfer, resumableTask) : requeueTransfer(transfer)),
    failureCount: transfer.failureCount + 1,
    nextAttemptAt: now + delayMs,
  };
}

/** A remaining delay above the maximum means that the clock was set back, and ends the backoff. */
export function isInBackoff({ nextAttemptAt }: Transfer, now: number): boolean {
  return now < nextAttemptAt && nextAttemptAt - now <= MAX_RETRY_DELAY_MS;
}

/** Aligns a saved transfer with what became of its task while the app was not running. */
export function restoreTransfer(
  transfer: Transfer,
  getTaskState: (taskId: string) => 'running' | 'paused' | 'complete' | 'lost',
  now: number,
): Transfer {
  const task = getTask(transfer);
  if (!task) return transfer.state.status === 'starting' ? requeueTransfer(transfer) : transfer;

  switch (getTaskState(task.id)) {
    case 'running':
      return runTransfer(transfer, task, now);
    case 'paused':
      return pauseTransfer(transfer, task);
    case 'complete':
      return markReceived(transfer, task);
    case 'lost':
      return requeueTransfer(transfer);
  }
}
