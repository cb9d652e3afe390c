import { SLOW_RESPONSE_DELAY_MS } from '../dev/fixtures/createFixtureApi';
import type { FakeServer } from './fakes/createFakeServer';
import { flushPromises } from './flushPromises';

/** The server handles the requests of `action` now, and answers in `deliverSlowResponses`. */
export async function startSlowRequest(server: FakeServer, action: () => unknown) {
  server.setResponseMode('slow');
  action();
  await flushPromises();
  server.setResponseMode('normal');
}

export async function deliverSlowResponses() {
  jest.advanceTimersByTime(SLOW_RESPONSE_DELAY_MS);
  await flushPromises();
}
