import type { AuthBrowser } from '@/platform/authBrowser';

import { AUTH_CALLBACK_PATH } from './authCallbackPath';

const POPUP_FEATURES = 'popup,width=390,height=760';
const CLOSE_POLL_INTERVAL_MS = 200;

export const authBrowser: AuthBrowser = {
  redirectUri: location.origin + AUTH_CALLBACK_PATH,
  async openSession(url) {
    const popup = window.open(url, '_blank', POPUP_FEATURES);
    if (!popup) {
      throw new Error('The browser blocked the sign-in popup');
    }
    const redirectUrl = await waitForRedirectUrl(popup);
    popup.close();
    return redirectUrl;
  },
  getLaunchRedirectUrl: async () => undefined,
  subscribe: () => () => undefined,
};

/** The callback page posts its own URL. A cross-origin popup has no close event to listen to. */
function waitForRedirectUrl(popup: Window): Promise<string | undefined> {
  return new Promise((resolve) => {
    const pollTimer = setInterval(
      () => popup.closed && endSession(undefined),
      CLOSE_POLL_INTERVAL_MS,
    );
    window.addEventListener('message', handleMessage);

    function handleMessage({ source, origin, data }: MessageEvent<unknown>): void {
      if (source === popup && origin === location.origin && typeof data === 'string') {
        endSession(data);
      }
    }

    function endSession(redirectUrl: string | undefined): void {
      clearInterval(pollTimer);
      window.removeEventListener('message', handleMessage);
      resolve(redirectUrl);
    }
  });
}
