import { request, type OutgoingHttpHeaders } from 'node:http';
import { TEST_ENVIRONMENT } from './environment.ts';
import type { TestServer } from './testServer.ts';

/** Sends the headers of a request with the admin key, and leaves its body for the test to write. */
export function startRequest(
  server: TestServer,
  method: string,
  urlPath: string,
  headers: OutgoingHttpHeaders,
) {
  const pendingRequest = request(server.url + urlPath, {
    method,
    headers: { Authorization: `Bearer ${TEST_ENVIRONMENT.ADMIN_API_KEY}`, ...headers },
  });
  // A request whose body never ends is aborted or refused, which raises a socket error.
  pendingRequest.on('error', () => {});
  pendingRequest.flushHeaders();
  return pendingRequest;
}
