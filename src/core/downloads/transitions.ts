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

/**
 * A pending transfer is never duplicated or restarted: a second request can only promote it.
 * A failed one resumes its task, if it has one of the requested quality.
 */
export function enqueueTransfer(
  existing: Transfer | undefined,
  request: TransferRequest,
  queuePosition: number,
): Transfer {
  if (existing && isPending(existing)) {
    return request.priority === 'requested' ? { ...existing, priority: 'requested' } : existing;
  }
  const task = existing?.quality === request.quality ? getTask(existing) : undefined;
  return {
    ...request,
    queuePosition,
    failureCount: 0,
    nextAttemptAt: 0,
    state: task ? { status: 'paused', task } : { status: 'queued' },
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

export function failTransfer(
  transfer: Transfer,
  reason: FailureReason,
  resumableTask?: TransferTask,
): Transfer {
  return { ...transfer, state: { status: 'failed', reason, task: resumableTask } };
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

/**
 * Advancing beyond every earlier stall resets the retries. That offset outlives a task, so a
 * transfer that keeps restarting from zero still fails.
 */
export function retryStalledTransfer(
  transfer: Transfer,
  receivedBytes: number,
  now: number,
): Transfer {
  const task = getTask(transfer);
  if (receivedBytes > (transfer.stalledAtBytes ?? 0))
    return retryTransfer(
      { ...transfer, failureCount: 0, stalledAtBytes: receivedBytes },
      now,
      task,
    );
  if (transfer.failureCount < RETRY_DELAYS_MS.length) return retryTransfer(transfer, now, task);

  // A task that received nothing in a whole series of retries may never resume.
  const isResumable = task && receivedBytes > (task.failedAtBytes ?? 0);
  return failTransfer(
    transfer,
    'error',
    isResumable ? { ...task, failedAtBytes: receivedBytes } : undefined,
  );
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
  const { state } = transfer;
  const task = getTask(transfer);
  if (!task) return state.status === 'starting' ? requeueTransfer(transfer) : transfer;

  const taskState = getTaskState(task.id);
  if (state.status === 'failed' && taskState !== 'complete')
    return taskState === 'lost' ? failTransfer(transfer, state.reason) : transfer;

  switch (taskState) {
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
