import { flushPromises } from '@test/flushPromises';
import { launchTestApp } from '@test/launchTestApp';

test('reads the account again on returning to the app', async () => {
  const { platform, server, authStore } = await launchTestApp({ isSignedIn: true });
  platform.foregroundMonitor.setForeground(false);
  server.data.account.displayName = 'Mika Tanaka';

  platform.foregroundMonitor.setForeground(true);
  await flushPromises();

  expect(authStore.getState().member.account.displayName).toBe('Mika Tanaka');
});
