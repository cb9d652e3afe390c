import { getRequiredBytes } from '@/core/downloads/getRequiredBytes';
import { getReceivedBytes, getTask, isPending, type TransferTask } from '@/core/downloads/transfer';
import type { ServiceContext } from '@/services/serviceContext';
import { selectLargestFileBytes } from '@/stores/downloadStore';
import { selectTransfersByTaskId } from '@/stores/transferStore';

/** Counts the bytes that the other tasks have yet to write as used. */
export function hasSpaceForTask(
  { downloadStore, transferStore }: ServiceContext,
  task: TransferTask,
  availableBytes: number,
): boolean {
  const transferState = transferStore.getState();
  let downloadBytes = task.bytes;
  for (const transfer of selectTransfersByTaskId(transferState).values()) {
    const otherTask = getTask(transfer);
    if (!otherTask || otherTask.id === task.id || !isPending(transfer)) continue;
    downloadBytes += otherTask.bytes - getReceivedBytes(transfer, transferState.progressByTaskId);
  }
  const largestFileBytes = Math.max(task.bytes, selectLargestFileBytes(downloadStore.getState()));
  return availableBytes >= getRequiredBytes(downloadBytes, largestFileBytes);
}
