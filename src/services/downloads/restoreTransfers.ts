import { satisfiesQuality } from '@/core/downloads/downloadedFile';
import { getPartialFilePath, PARTIAL_FILES_DIRECTORY } from '@/core/downloads/downloadPaths';
import { getTask, type Transfer } from '@/core/downloads/transfer';
import { restoreTransfer } from '@/core/downloads/transitions';
import type { ServiceContext } from '@/services/serviceContext';
import {
  definePersistedTransfers,
  selectTransfers,
  selectTransfersByTaskId,
} from '@/stores/transferStore';

import type { TaskRegistry } from './createTaskRegistry';

/** A task that finished while the app was not running is not reattached: only its file remains. */
async function recoverPartialFiles(
  { platform, transferStore }: ServiceContext,
  tasks: TaskRegistry,
): Promise<void> {
  const storage = platform.documentStorage;
  const transfersByTaskId = selectTransfersByTaskId(transferStore.getState());

  async function recoverFile(taskId: string): Promise<void> {
    const path = getPartialFilePath(taskId);
    const transfer = transfersByTaskId.get(taskId);
    const isComplete = transfer && getTask(transfer)?.bytes === (await storage.getFileSize(path));
    if (isComplete) tasks.recordTaskEnd(taskId, 'complete');
    else await storage.deletePath(path);
  }

  // Without the list no file is recovered, and its transfer starts again.
  const taskIds = await storage.listDirectory(PARTIAL_FILES_DIRECTORY).catch(() => []);
  await Promise.allSettled(
    taskIds.filter((taskId) => tasks.getTaskState(taskId) === 'lost').map(recoverFile),
  );
}

/** Loads a member's saved transfers. The download store must be loaded. */
export async function restoreTransfers(
  context: ServiceContext,
  tasks: TaskRegistry,
  memberId: string,
  signal: AbortSignal,
): Promise<void> {
  const { persistence, downloadStore, transferStore } = context;
  await persistence.persistRecords(transferStore, definePersistedTransfers(memberId), signal);
  await tasks.reattachTasks();
  if (!signal.aborted) await recoverPartialFiles(context, tasks);
  if (signal.aborted) return;

  // The app can end after moving a container and before saving the removal of its transfer.
  function isDownloaded({ productId, trackId, quality, isReplacement }: Transfer): boolean {
    if (isReplacement) return false;
    return satisfiesQuality(
      downloadStore.getState().products.get(productId)?.files.get(trackId),
      quality,
    );
  }

  const state = transferStore.getState();
  const transfers = selectTransfers(state);
  state.putTransfers(
    transfers
      .map((transfer) => restoreTransfer(transfer, tasks.getTaskState, Date.now()))
      .filter((transfer, index) => transfer !== transfers[index]),
  );
  state.removeTransfers(transfers.filter(isDownloaded));
  transferStore.setState({ isRestored: true });
}
