import { REQUEST_TIMEOUT_MS } from '@/api/createHttpClient';
import { RETRY_DELAYS_MS } from '@/core/downloads/transitions';
import { signOut } from '@test/appActions';
import {
  downloadProduct,
  launchMemberApp,
  launchWithDownload,
  listContainerPaths,
  listDownloadedTrackIds,
  listFailureCounts,
  listPartialFilePaths,
  listTransferStates,
  setBodyMode,
  setConnectionType,
  TOTAL_BACKOFF_MS,
} from '@test/downloads';
import { flushPromises } from '@test/flushPromises';
import { deliverSlowResponses, startSlowRequest } from '@test/slowRequests';

const HOUR_MS = 3_600_000;

test('fails after three retries', async () => {
  const app = await launchWithDownload('reset');

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(app.phone.downloadSession.startedTrackIds).toHaveLength(4);
  expect(listTransferStates(app)).toEqual([{ status: 'failed', reason: 'error' }]);
});

test.each([
  [1_999, 1],
  [2_000, 2],
  [9_999, 2],
  [10_000, 3],
  [39_999, 3],
  [40_000, 4],
])('after %i ms of failures has made %i attempts', async (elapsedMs, attemptCount) => {
  const app = await launchWithDownload('reset');

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(app.phone.downloadSession.startedTrackIds).toHaveLength(attemptCount);
});

test('uses no retry while waiting for a connection', async () => {
  const app = await launchWithDownload('stalled');

  await setConnectionType(app, 'offline');
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(listFailureCounts(app)).toEqual([0]);
});

test('uses no retry when the task reports a lost connection before the network monitor', async () => {
  const app = await launchWithDownload('reset');

  await setConnectionType(app, 'offline');

  expect(listFailureCounts(app)).toEqual([0]);
});

test('retries a grant request that times out', async () => {
  const app = await launchMemberApp();
  app.server.setResponseMode('unresponsive');
  await downloadProduct(app);

  app.server.setResponseMode('normal');
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + RETRY_DELAYS_MS[0]);

  expect(listDownloadedTrackIds(app)).toEqual(['product-1-1']);
});

test('requests an expired URL again without using a retry', async () => {
  const app = await launchWithDownload('stalled');
  await setConnectionType(app, 'offline');
  await jest.advanceTimersByTimeAsync(25 * HOUR_MS);

  await setConnectionType(app, 'unmetered');

  expect(app.phone.downloadSession.startedTrackIds).toHaveLength(2);
  expect(listFailureCounts(app)).toEqual([0]);
});

test('uses a retry when a new URL is refused', async () => {
  const app = await launchWithDownload('silent');
  jest.spyOn(app.server, 'handleRequest').mockResolvedValueOnce({ status: 403 });

  await setBodyMode(app, 'complete');

  expect(listFailureCounts(app)).toEqual([1]);
});

test('starts no task for a grant that arrives after sign-out', async () => {
  const app = await launchMemberApp();
  await startSlowRequest(app.server, () => downloadProduct(app));

  await signOut(app);
  await deliverSlowResponses();

  expect(app.phone.downloadSession.startedTrackIds).toEqual([]);
});

test.each(['truncated', 'zeroed'])('never saves a %s container', async (bodyMode) => {
  const app = await launchWithDownload(bodyMode);

  await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);

  expect(listTransferStates(app)).toEqual([{ status: 'failed', reason: 'error' }]);
  expect([...listContainerPaths(app), ...listPartialFilePaths(app)]).toEqual([]);
});

test('waits for a sign-in after the server refuses the session', async () => {
  const app = await launchMemberApp();
  app.server.setResponseMode('refusing');
  await downloadProduct(app);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  app.server.setResponseMode('normal');
  await app.signInService.signIn();
  await flushPromises();

  expect(listDownloadedTrackIds(app)).toEqual(['product-1-1']);
});
