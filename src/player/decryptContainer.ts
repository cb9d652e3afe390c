import {
  buildChunkNonce,
  ContainerFormatError,
  deriveFileKey,
  getChunkLength,
  HEADER_LENGTH,
  parseContainerHeader,
  TAG_LENGTH,
} from '@/core/container/containerFormat';
import type { SequentialReader, SequentialWriter } from '@/platform/fileStorage';
import type { PlatformAdapters } from '@/platform/platformAdapters';

type DecryptionPlatform = Pick<
  PlatformAdapters,
  'documentStorage' | 'cacheStorage' | 'chunkDecryptor'
>;

interface DecryptionRequest {
  /** In `documentStorage`. */
  containerPath: string;
  /** In `cacheStorage`. */
  outputPath: string;
  deviceKey: Uint8Array;
  signal: AbortSignal;
}

/** The disk has no room for the decrypted copy. It says nothing about the container. */
export class InsufficientStorageError extends Error {
  override name = 'InsufficientStorageError';
}

async function requireAvailableBytes(
  { cacheStorage }: DecryptionPlatform,
  requiredBytes: number,
): Promise<void> {
  const availableBytes = await cacheStorage.getAvailableBytes();
  if (availableBytes >= requiredBytes) return;
  throw new InsufficientStorageError(
    `availableBytes ${availableBytes} is below requiredBytes ${requiredBytes}`,
  );
}

async function decryptChunks(
  { chunkDecryptor }: DecryptionPlatform,
  { containerPath, deviceKey, signal }: DecryptionRequest,
  files: { reader: SequentialReader; writer: SequentialWriter; containerLength: number },
): Promise<void> {
  const header = await files.reader.readBytes(HEADER_LENGTH);
  const layout = parseContainerHeader(header, files.containerLength);
  const decryptRecord = await chunkDecryptor.importKey(deriveFileKey(deviceKey, header), header);

  for (let chunkIndex = 0; chunkIndex < layout.chunkCount; chunkIndex++) {
    if (signal.aborted) throw new Error(`The decryption of ${containerPath} was aborted`);
    const chunkLength = getChunkLength(layout, chunkIndex);
    const record = await files.reader.readBytes(chunkLength + TAG_LENGTH);
    const chunk = await decryptRecord(buildChunkNonce(layout, chunkIndex), record).catch(
      (cause: unknown) => {
        throw new ContainerFormatError(`chunkIndex ${chunkIndex} failed to decrypt`, { cause });
      },
    );
    await files.writer.writeBytes(chunk.subarray(0, chunkLength));
  }
}

async function closeAfterUse<Handle extends { close(): Promise<void> }>(
  handle: Handle,
  task: (handle: Handle) => Promise<void>,
): Promise<void> {
  try {
    await task(handle);
  } finally {
    await handle.close();
  }
}

/**
 * Holds one chunk in memory at a time, and leaves no output file when it rejects. Only a
 * `ContainerFormatError` suggests that the container is damaged. It is no proof, because a fault of
 * the decryptor causes it too.
 */
export async function decryptContainer(
  platform: DecryptionPlatform,
  request: DecryptionRequest,
): Promise<void> {
  const { documentStorage, cacheStorage } = platform;
  const { containerPath, outputPath } = request;
  const containerLength = await documentStorage.getFileSize(containerPath);
  if (containerLength === undefined) throw new Error(`containerPath ${containerPath} is missing`);
  await requireAvailableBytes(platform, containerLength);

  try {
    await closeAfterUse(await documentStorage.openReader(containerPath), async (reader) =>
      closeAfterUse(await cacheStorage.openWriter(outputPath), (writer) =>
        decryptChunks(platform, request, { reader, writer, containerLength }),
      ),
    );
  } catch (error) {
    await cacheStorage.deletePath(outputPath);
    if (error instanceof ContainerFormatError) throw error;
    // A failed write has no portable error code, and a download may have filled the disk meanwhile.
    await requireAvailableBytes(platform, containerLength);
    throw error;
  }
}
