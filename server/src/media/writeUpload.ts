import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { Request } from 'express';
import { assertBodyLength, assertDeclaredBodyLength } from '../http/bodyLengthAssertions.ts';

/** Streams the request body to `filePath` and returns its SHA-256 digest and length. */
export async function writeUpload(request: Request, filePath: string, maxBytes: number) {
  assertDeclaredBodyLength(request, maxBytes);

  const hash = createHash('sha256');
  let byteLength = 0;
  async function* readChunks(): AsyncGenerator<Buffer> {
    // Destroying the request would close the socket before the 413 response is sent.
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      byteLength += chunk.length;
      assertBodyLength(byteLength, maxBytes);
      hash.update(chunk);
      yield chunk;
    }
  }

  await writeFile(filePath, readChunks(), { flush: true });
  return { digest: hash.digest('hex'), byteLength };
}
