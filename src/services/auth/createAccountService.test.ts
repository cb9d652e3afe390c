import { returnToApp } from '@test/appActions';
import { launchTestApp } from '@test/launchTestApp';

test('reads the account again on returning to the app', async () => {
  const app = await launchTestApp({ isSignedIn: true });
  app.server.data.account.displayName = 'Mika Tanaka';

  await returnToApp(app);

  expect(app.authStore.getState().member.account.displayName).toBe('Mika Tanaka');
});

test('notifies no subscriber when the account is unchanged', async () => {
  const app = await launchTestApp({ isSignedIn: true });
  const listener = jest.fn();
  app.authStore.subscribe(listener);

  await returnToApp(app);

  expect(listener).not.toHaveBeenCalled();
});

test('writes nothing to the keystore when the account is unchanged', async () => {
  const app = await launchTestApp({ isSignedIn: true });
  const setItem = jest.spyOn(app.phone.secureStore, 'setItem');

  await app.relaunch();

  expect(setItem).not.toHaveBeenCalled();
});
