import { open } from 'node:fs/promises';
import type { RequestContext } from '../http/route.ts';
import { InvalidFieldError } from '../http/problem.ts';
import { getMediaPath } from '../media/fileStorage.ts';
import { createContainer, getContainerLength, type Container } from './container.ts';
import { writeContainerRange, type ByteRange } from './writeContainerRange.ts';

/** Returns undefined, meaning the whole container, where RFC 9110 lets a server ignore Range. */
function getRequestedRange(
  { request, response }: RequestContext,
  containerLength: number,
  etag: string,
): ByteRange | undefined {
  const ifRange = request.get('If-Range');
  if (ifRange !== undefined && ifRange !== etag) return undefined;

  const ranges = request.range(containerLength, { combine: true });
  const isUnsatisfiable = ranges === -1;
  if (isUnsatisfiable) {
    response.set('Content-Range', `bytes */${containerLength}`);
    throw new InvalidFieldError(
      'range_not_satisfiable',
      'headers.range',
      `Expected an offset below ${containerLength}`,
    );
  }
  const isSingleByteRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  return isSingleByteRange ? ranges[0] : undefined;
}

/** Sets the status and headers, and returns the range that the body must hold. */
function prepareResponse(context: RequestContext, container: Container): ByteRange {
  const containerLength = getContainerLength(container.plaintextLength);
  // The header determines every other byte: its salt covers the device key and the plaintext.
  const etag = `"${container.header.toString('base64url')}"`;
  const requestedRange = getRequestedRange(context, containerLength, etag);
  const range = requestedRange ?? { start: 0, end: containerLength - 1 };

  context.response.set({
    'Content-Type': 'application/octet-stream',
    'Content-Length': range.end - range.start + 1,
    'Accept-Ranges': 'bytes',
    ETag: etag,
  });
  if (requestedRange) {
    context.response
      .status(206)
      .set('Content-Range', `bytes ${range.start}-${range.end}/${containerLength}`);
  }
  return range;
}

export async function sendContainer(
  context: RequestContext,
  digest: string,
  deviceKey: Buffer,
): Promise<void> {
  const { config, request, response } = context;
  const file = await open(getMediaPath(config, digest));
  try {
    const { size } = await file.stat();
    const container = createContainer({
      deviceKey,
      plaintextDigest: Buffer.from(digest, 'hex'),
      plaintextLength: size,
    });
    const range = prepareResponse(context, container);
    if (request.method !== 'HEAD') await writeContainerRange(response, file, container, range);
    response.end();
  } finally {
    await file.close();
  }
}
