import type { Subscribe } from '@/core/async/createEventEmitter';

/** The system browser session in which a member signs in. */
export interface AuthBrowser {
  redirectUri: string;
  /** Resolves with the redirect URL, or with undefined when the browser closed without one. */
  openSession(url: string): Promise<string | undefined>;
  /** Returns the redirect URL that launched the app, if Android killed it during the sign-in. */
  getLaunchRedirectUrl(): Promise<string | undefined>;
  /** Emits redirect URLs. On Android one can arrive after `openSession` has resolved. */
  subscribe: Subscribe<string>;
}
