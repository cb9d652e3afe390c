import { once } from 'node:events';
import type { ClientRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { putProduct } from './support/adminRequests.ts';
import { test } from './support/fixtures.ts';
import { startRequest } from './support/startRequest.ts';
import type { TestServer } from './support/testServer.ts';

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

const FORM_LIMIT = {
  method: 'POST',
  urlPath: '/auth/authorize',
  headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
  maxBytes: 16 * KIBIBYTE,
};
const JSON_LIMIT = {
  method: 'PUT',
  urlPath: '/admin/artists/artist-1',
  headers: { 'Content-Type': 'application/json' },
  maxBytes: MEBIBYTE,
};
const IMAGE_LIMIT = {
  method: 'PUT',
  urlPath: '/admin/artists/artist-1/image',
  headers: { 'Content-Type': 'image/png' },
  maxBytes: 20 * MEBIBYTE,
};
const MEDIA_LIMIT = {
  method: 'PUT',
  urlPath: '/admin/tracks/track-1/media/hiRes',
  headers: { 'Content-Type': 'audio/flac' },
  maxBytes: 4096 * MEBIBYTE,
};

async function readProblem(request: ClientRequest) {
  const [response] = await once(request, 'response');
  const problem = await json(response);
  request.destroy();
  return problem;
}

function buildExpectedProblem(maxBytes: number) {
  return {
    status: 413,
    errors: [{ field: 'body', message: `Expected at most ${maxBytes} bytes` }],
  };
}

test.for([FORM_LIMIT, JSON_LIMIT, IMAGE_LIMIT, MEDIA_LIMIT])(
  '$urlPath refuses a Content-Length above $maxBytes before the body starts',
  async ({ method, urlPath, headers, maxBytes }, { server }) => {
    await putProduct(server);

    const request = startRequest(server, method, urlPath, {
      ...headers,
      'Content-Length': maxBytes + 1,
    });

    expect(await readProblem(request)).toMatchObject(buildExpectedProblem(maxBytes));
  },
);

test.for([FORM_LIMIT, JSON_LIMIT, IMAGE_LIMIT])(
  '$urlPath refuses a chunked body above $maxBytes bytes before it ends',
  async ({ method, urlPath, headers, maxBytes }, { server }) => {
    const request = startRequest(server, method, urlPath, headers);

    request.write(Buffer.alloc(maxBytes + 1));

    expect(await readProblem(request)).toMatchObject(buildExpectedProblem(maxBytes));
  },
);

test('accepts a chunked JSON body of exactly 1 MiB', async ({ server }) => {
  const { method, urlPath, headers, maxBytes } = JSON_LIMIT;
  const request = startRequest(server, method, urlPath, headers);

  request.end('{ "name": "Nagi" }'.padEnd(maxBytes));

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(204);
});

test('refuses a JSON body that decompresses to more than 1 MiB', async ({ server }) => {
  const { method, urlPath, headers, maxBytes } = JSON_LIMIT;
  const request = startRequest(server, method, urlPath, { ...headers, 'Content-Encoding': 'gzip' });

  request.end(gzipSync(Buffer.alloc(maxBytes + 1)));

  expect(await readProblem(request)).toMatchObject(buildExpectedProblem(maxBytes));
});

describe('after a 413', () => {
  function startOversizedRequest(server: TestServer) {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => {
      vi.useRealTimers();
    });
    const { method, urlPath, headers, maxBytes } = JSON_LIMIT;
    const request = startRequest(server, method, urlPath, headers);
    request.write(Buffer.alloc(maxBytes + 1));
    return request;
  }

  test('the client can send the rest of the body without a socket error', async ({ server }) => {
    const request = startOversizedRequest(server);
    await once(request, 'response');

    // Larger than the socket buffers, so that the write completes only if the server reads it.
    const writeError = await new Promise((resolve) =>
      request.write(Buffer.alloc(32 * MEBIBYTE), resolve),
    );
    request.destroy();

    expect(writeError).toBeFalsy();
  });

  test('a client that never ends the body is disconnected at the timeout', async ({ server }) => {
    const [{ socket }] = await once(startOversizedRequest(server), 'response');

    vi.runOnlyPendingTimers();

    await expect.poll(() => socket.destroyed).toBe(true);
  });
});
