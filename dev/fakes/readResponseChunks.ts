const CHUNK_COUNT = 100;
const SLOW_CHUNK_INTERVAL_MS = 400;

/** Yields the body in equal parts, so that a slow download takes 40 s whatever its size. */
export async function* readResponseChunks(
  response: Response,
  isSlow: () => boolean,
): AsyncGenerator<Blob> {
  const body = await response.blob();
  const chunkSize = Math.ceil(body.size / CHUNK_COUNT);

  for (let offset = 0; offset < body.size; offset += chunkSize) {
    if (isSlow()) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_CHUNK_INTERVAL_MS));
    }
    yield body.slice(offset, offset + chunkSize);
  }
}
