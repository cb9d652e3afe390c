import { coalesceCalls } from '@/core/async/coalesceCalls';
import { getWaitReason } from '@/core/downloads/getWaitReason';
import { hasStalled } from '@/core/downloads/hasStalled';
import { planTransitions, type SchedulingConditions } from '@/core/downloads/planTransitions';
import { getReceivedBytes, getTask, isPending, type Transfer } from '@/core/downloads/transfer';
import { isInBackoff, markReceived, retryStalledTransfer } from '@/core/downloads/transitions';
import type { DownloadEvent } from '@/platform/fileDownloader';
import type { ServiceContext } from '@/services/serviceContext';
import { selectHasActiveSession } from '@/stores/authStore';
import { observeStore } from '@/stores/observeStore';
import { selectHasData } from '@/stores/syncState';
import { selectSchedulableTransfers, selectTransfersByTaskId } from '@/stores/transferStore';

import type { DownloadRepository } from './createDownloadRepository';
import { createGrantCache } from './createGrantCache';
import type { TaskRegistry } from './createTaskRegistry';
import { createTransferSteps } from './createTransferSteps';

const RECONCILE_INTERVAL_MS = 1_000;

function isAwaitingStep({ state }: Transfer): boolean {
  return state.status === 'starting' || state.status === 'saving';
}

/** Events only update the transfer store. `reconcile` follows each of them and does the rest. */
export function createTransferScheduler(
  context: ServiceContext,
  repository: DownloadRepository,
  tasks: TaskRegistry,
) {
  const { platform, authStore, environmentStore, purchasesStore, settingsStore, transferStore } =
    context;
  const { putTransfers, setProgress } = transferStore.getState();
  const grants = createGrantCache(context.memberApi);
  const steps = createTransferSteps(context, { repository, tasks, grants });
  const getTransfers = () => selectSchedulableTransfers(transferStore.getState());
  let lastEventAt = 0;
  let foregroundedAt = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function readConditions(): SchedulingConditions {
    const { wifiOnly } = settingsStore.getState();
    const { connectionType } = environmentStore.getState();
    const hasActiveSession = selectHasActiveSession(authStore.getState());
    return {
      now: Date.now(),
      isWaiting: getWaitReason({ hasActiveSession, connectionType, wifiOnly }) !== undefined,
      allowsMeteredConnection: !wifiOnly,
      canSave: selectHasData(purchasesStore.getState()),
    };
  }

  function retryStalledTransfers(now: number): void {
    const { progressByTaskId } = transferStore.getState();
    const activity = { progressByTaskId, lastEventAt, foregroundedAt };
    getTransfers()
      .filter((transfer) => hasStalled(transfer, activity, now))
      .map((transfer) =>
        retryStalledTransfer(transfer, getReceivedBytes(transfer, progressByTaskId), now),
      )
      .forEach(steps.recordFailure);
  }

  const reconcile = coalesceCalls(async () => {
    clearTimeout(timeoutId);
    if (!transferStore.getState().isRestored) return grants.evictUnusedGrants([]);
    const conditions = readConditions();

    if (environmentStore.getState().isForeground) retryStalledTransfers(conditions.now);
    const changedTransfers = planTransitions(getTransfers(), conditions);
    putTransfers(changedTransfers);
    changedTransfers.forEach(steps.runStep);

    const transfers = getTransfers();
    grants.evictUnusedGrants(transfers);
    void tasks.synchronizeTasks();
    // iOS suspends the app on the acknowledgement, so the next tasks must have been started.
    if (!transfers.some(isAwaitingStep)) tasks.acknowledgeEndedTasks();
    if (!conditions.isWaiting && transfers.some(isPending))
      timeoutId = setTimeout(reconcile, RECONCILE_INTERVAL_MS);
    if (transfers.some((transfer) => isInBackoff(transfer, conditions.now)))
      void scheduleBackgroundReconcile();
  });

  // Android stops `setTimeout` in the background, and during a backoff no task may be left to emit
  // an event.
  const scheduleBackgroundReconcile = coalesceCalls(async () => {
    if (!platform.backgroundTimer) return;
    await platform.backgroundTimer.waitFor(RECONCILE_INTERVAL_MS);
    void reconcile();
  });

  function handleTaskEnd(event: Extract<DownloadEvent, { type: 'complete' | 'error' }>): void {
    tasks.recordTaskEnd(event.taskId, event.type === 'complete' ? 'complete' : 'lost');
    void reconcile();
    const transfer = selectTransfersByTaskId(transferStore.getState()).get(event.taskId);
    const task = transfer && getTask(transfer);
    if (!task || transfer.state.status === 'received' || transfer.state.status === 'saving') return;

    if (event.type === 'complete') putTransfers([markReceived(transfer, task)]);
    else void steps.handleTaskError(task, event.httpStatus);
  }

  function handleDownloadEvent(event: DownloadEvent): void {
    lastEventAt = Date.now();
    if (event.type === 'complete' || event.type === 'error') return handleTaskEnd(event);

    const receivedBytes = event.type === 'progress' ? event.receivedBytes : 0;
    setProgress(event.taskId, { receivedBytes, updatedAt: lastEventAt });
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (isForeground) foregroundedAt = Date.now();
    void reconcile();
  }

  function start(): void {
    platform.fileDownloader.subscribe(handleDownloadEvent);
    observeStore(transferStore, (state) => state.isRestored, reconcile);
    observeStore(transferStore, (state) => state.transfersByProductId, reconcile);
    observeStore(environmentStore, (state) => state.isForeground, handleForegroundChange);
    observeStore(environmentStore, (state) => state.connectionType, reconcile);
    observeStore(settingsStore, (state) => state.wifiOnly, reconcile);
    observeStore(authStore, selectHasActiveSession, reconcile);
    observeStore(purchasesStore, selectHasData, reconcile);
  }

  return { start };
}
