import { productTypeSchema } from '@/api/storedSchemas';
import {
  ContainerFormatError,
  HEADER_LENGTH,
  parseContainerHeader,
} from '@/core/container/containerFormat';
import { getPartialFilePath } from '@/core/downloads/downloadPaths';
import type { Transfer, TransferTask } from '@/core/downloads/transfer';
import type { FileStorage } from '@/platform/fileStorage';
import type { ServiceContext } from '@/services/serviceContext';
import { selectCatalogEntry } from '@/stores/selectCatalogEntry';
import { selectTransfersByTaskId } from '@/stores/transferStore';

import { fetchMissingAttachments } from './attachments';
import type { DownloadRepository } from './createDownloadRepository';
import { mergeCatalogEntry } from './mergeCatalogEntry';

async function verifyContainer(
  storage: FileStorage,
  path: string,
  expectedBytes: number,
): Promise<void> {
  const fileSize = await storage.getFileSize(path);
  if (fileSize !== expectedBytes) {
    throw new ContainerFormatError(`fileSize ${fileSize} is not expectedBytes ${expectedBytes}`);
  }
  const reader = await storage.openReader(path);
  try {
    parseContainerHeader(await reader.readBytes(HEADER_LENGTH), fileSize);
  } finally {
    await reader.close();
  }
}

/** Verifies a complete file and moves it into its product's directory, unless it was cancelled. */
export async function saveReceivedFile(
  context: ServiceContext,
  repository: DownloadRepository,
  { productId, trackId }: Transfer,
  task: TransferTask,
): Promise<void> {
  const { platform, memberApi, downloadStore, purchasesStore, transferStore } = context;
  const purchase = selectCatalogEntry(purchasesStore.getState(), productId);
  const track = purchase?.tracks.find(({ id }) => id === trackId);
  if (!purchase || !track) throw new Error(`trackId ${trackId} is not in the purchases list`);

  const partialFilePath = getPartialFilePath(task.id);
  await verifyContainer(platform.documentStorage, partialFilePath, task.bytes);

  const download = downloadStore.getState().products.get(productId);
  const entry = mergeCatalogEntry(purchase, download, productTypeSchema.parse(task.productType));
  const attachments = await fetchMissingAttachments(
    memberApi,
    { ...entry, tracks: [track] },
    download,
  );

  await repository.updateProduct(productId, async (directory) => {
    if (!selectTransfersByTaskId(transferStore.getState()).has(task.id)) return;
    const { format, bytes } = task;
    await directory.addContainer(entry, attachments, { trackId, partialFilePath, format, bytes });
  });
}
