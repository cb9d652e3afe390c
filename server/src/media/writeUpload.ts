import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { Request } from 'express';
import { ProblemError } from '../http/problem.ts';

function assertWithinLimit(byteLength: number, maxBytes: number): void {
  if (byteLength > maxBytes) {
    throw new ProblemError('payload_too_large', `body: Expected at most ${maxBytes} bytes`);
  }
}

/** Streams the request body to `filePath` and returns its SHA-256 digest and length. */
export async function writeUpload(request: Request, filePath: string, maxBytes: number) {
  assertWithinLimit(Number(request.get('Content-Length') ?? 0), maxBytes);

  const hash = createHash('sha256');
  let byteLength = 0;
  async function* readChunks(): AsyncGenerator<Buffer> {
    // Destroying the request would close the socket before the 413 response is sent.
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      byteLength += chunk.length;
      assertWithinLimit(byteLength, maxBytes);
      hash.update(chunk);
      yield chunk;
    }
  }

  await writeFile(filePath, readChunks(), { flush: true });
  return { digest: hash.digest('hex'), byteLength };
}
