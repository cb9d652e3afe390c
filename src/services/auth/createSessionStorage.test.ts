import { returnToApp, signIn, signOut } from '@test/appActions';
import { getSnackbarText } from '@test/getSnackbarText';
import { launchTestApp } from '@test/launchTestApp';

const STORAGE_ERROR = new Error('Storage is unavailable');

function isSignedIn({ authStore }) {
  return authStore.getState().member !== undefined;
}

describe('when the keystore rejects a read', () => {
  async function launchWithFailingRead() {
    const app = await launchTestApp({ isSignedIn: true });
    const getItem = () => Promise.reject(STORAGE_ERROR);
    return app.relaunch({ secureStore: { ...app.phone.secureStore, getItem } });
  }

  test('the app starts and reports it', async () => {
    const app = await launchWithFailingRead();

    expect(getSnackbarText(app)).toBe("Couldn't open your saved data. Restart the app");
  });

  test('the next launch restores the session', async () => {
    const app = await launchWithFailingRead();

    expect(isSignedIn(await app.relaunch())).toBe(true);
  });
});

describe('when the keystore rejects a write', () => {
  async function signInWithFailingWrite() {
    const app = await launchTestApp();
    const { secureStore } = app.phone;
    const { setItem } = secureStore;
    secureStore.setItem = (key, text) =>
      key === 'session' ? Promise.reject(STORAGE_ERROR) : setItem(key, text);
    await signIn(app);
    secureStore.setItem = setItem;
    return app;
  }

  test('the sign-in succeeds', async () => {
    const { authStore } = await signInWithFailingWrite();

    expect(authStore.getState()).toMatchObject({
      signInStatus: 'idle',
      member: { isSessionExpired: false },
    });
  });

  test('the failure is reported', async () => {
    expect(getSnackbarText(await signInWithFailingWrite())).toMatch(/^Couldn't save/);
  });

  test('the write is repeated on returning to the app', async () => {
    const app = await signInWithFailingWrite();

    await returnToApp(app);

    expect(isSignedIn(await app.relaunch())).toBe(true);
  });
});

describe('a sign-out', () => {
  test.each([
    ['rejects the removal', () => Promise.reject(STORAGE_ERROR)],
    ['ignores a failed removal, as on iOS', () => Promise.resolve()],
  ])('persists when the keystore %s', async (_description, removeItem) => {
    const app = await launchTestApp({ isSignedIn: true });
    app.phone.secureStore.removeItem = removeItem;

    await signOut(app);

    expect(isSignedIn(await app.relaunch())).toBe(false);
  });

  test('is reported when the keystore rejects the removal', async () => {
    const app = await launchTestApp({ isSignedIn: true });
    jest.spyOn(app.phone.secureStore, 'removeItem').mockRejectedValue(STORAGE_ERROR);

    await signOut(app);

    expect(getSnackbarText(app)).toMatch(/^Couldn't save/);
  });
});
