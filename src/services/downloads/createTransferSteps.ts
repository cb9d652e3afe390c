import { hex } from '@scure/base';
import { HttpStatusCode } from 'axios';

import { hasProblemCode } from '@/api/apiError';
import type { Transfer, TransferTask } from '@/core/downloads/transfer';
import {
  failTransfer,
  requeueTransfer,
  retryTransfer,
  runTransfer,
} from '@/core/downloads/transitions';
import type { ServiceContext } from '@/services/serviceContext';
import { selectTransfer, selectTransfersByTaskId } from '@/stores/transferStore';

import { announceOutcome } from './announceOutcome';
import type { DownloadRepository } from './createDownloadRepository';
import type { GrantCache } from './createGrantCache';
import type { TaskRegistry } from './createTaskRegistry';
import { hasSpaceForTask } from './hasSpaceForTask';
import { saveReceivedFile } from './saveReceivedFile';

const TASK_ID_BYTE_COUNT = 12;
// The phone's clock may differ from the server's, so the age of a refused URL is used instead of
// its `expiresAt`. A newer URL that is refused uses a retry, which rules out an endless loop.
const MIN_EXPIRED_URL_AGE_MS = 10 * 60_000;

interface StepDependencies {
  repository: DownloadRepository;
  tasks: TaskRegistry;
  grants: GrantCache;
}

function applyError(transfer: Transfer, error: unknown): Transfer {
  if (hasProblemCode(error, 'device_not_registered'))
    return failTransfer(transfer, 'notRegistered');
  if (hasProblemCode(error, 'product_ineligible') || hasProblemCode(error, 'not_found')) {
    return failTransfer(transfer, 'ineligible');
  }
  return retryTransfer(transfer, Date.now());
}

/** The asynchronous transitions. Each discards its result if the transfer has moved on meanwhile. */
export function createTransferSteps(
  context: ServiceContext,
  { repository, tasks, grants }: StepDependencies,
) {
  const { platform, settingsStore, transferStore } = context;
  const { putTransfers, removeTransfers } = transferStore.getState();

  function findInSameState(transfer: Transfer): Transfer | undefined {
    const current = selectTransfer(transferStore.getState(), transfer);
    return current?.state === transfer.state ? current : undefined;
  }

  function recordFailure(failedTransfer: Transfer): void {
    grants.evictGrant(failedTransfer);
    putTransfers([failedTransfer]);
    if (failedTransfer.state.status === 'failed') announceOutcome(context, failedTransfer);
  }

  function handleStepError(transfer: Transfer, error: unknown): void {
    const current = findInSameState(transfer);
    if (current) recordFailure(applyError(current, error));
  }

  async function startTransfer(transfer: Transfer): Promise<void> {
    const { files, productType, grantedAt } = await grants.getGrant(transfer);
    const id = hex.encode(await platform.getRandomBytes(TASK_ID_BYTE_COUNT));
    const availableBytes = await platform.documentStorage.getAvailableBytes();
    const current = findInSameState(transfer);
    if (!current) return;

    const file = files.find(({ trackId }) => trackId === transfer.trackId);
    if (!file) return recordFailure(failTransfer(current, 'ineligible'));
    const { url, bytes, quality, bitDepth, sampleRateHz } = file;
    const format = { quality, bitDepth, sampleRateHz };
    const allowsMeteredConnection = !settingsStore.getState().wifiOnly;
    const task = { id, bytes, format, productType, grantedAt, allowsMeteredConnection };
    if (!hasSpaceForTask(context, task, availableBytes))
      return recordFailure(failTransfer(current, 'storageFull'));

    tasks.startTask(task, url);
    putTransfers([runTransfer(current, task, Date.now())]);
  }

  async function saveTransfer(transfer: Transfer, task: TransferTask): Promise<void> {
    await saveReceivedFile(context, repository, transfer, task);
    const current = findInSameState(transfer);
    if (!current) return;
    removeTransfers([current]);
    announceOutcome(context, current);
  }

  /** Runs the step, if any, that the transfer's new state calls for. */
  async function runStep(transfer: Transfer): Promise<void> {
    const { state } = transfer;
    try {
      if (state.status === 'starting') await startTransfer(transfer);
      if (state.status === 'saving') await saveTransfer(transfer, state.task);
    } catch (error) {
      handleStepError(transfer, error);
    }
  }

  async function handleTaskError(
    task: TransferTask,
    httpStatus: number | undefined,
  ): Promise<void> {
    // The downloader has no portable error code for a full disk.
    const availableBytes = await platform.documentStorage.getAvailableBytes();
    const transfer = selectTransfersByTaskId(transferStore.getState()).get(task.id);
    if (!transfer) return;

    const now = Date.now();
    const hasUrlExpired =
      httpStatus === HttpStatusCode.Forbidden && now - task.grantedAt >= MIN_EXPIRED_URL_AGE_MS;
    if (hasUrlExpired) return recordFailure(requeueTransfer(transfer));
    const hasSpace = hasSpaceForTask(context, task, availableBytes);
    recordFailure(hasSpace ? retryTransfer(transfer, now) : failTransfer(transfer, 'storageFull'));
  }

  return { runStep, handleTaskError, recordFailure };
}
