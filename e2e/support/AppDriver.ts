import type { Locator, Page, Route } from '@playwright/test';

import type { TestMember } from '../../dev/catalog/testMembers';
import { AUTH_CALLBACK_PATH } from '../../dev/fakes/authCallbackPath';
import { SWITCHES_STORAGE_KEY, type PreviewSwitches } from '../../dev/fakes/previewSwitches';
import type { Endpoints } from '../../dev/scripts/settings';

const METRO_RELOAD_SOCKETS = /\/(hot|message)\b/;

type Credentials = Pick<TestMember, 'email' | 'password'>;

/** Launches the app and changes the conditions of the phone around it. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly endpoints: Endpoints,
    private readonly defaultSwitches: Partial<PreviewSwitches> = {},
  ) {}

  /** Launches a fresh install. */
  async open(switches: Partial<PreviewSwitches> = {}) {
    await this.page.routeWebSocket(METRO_RELOAD_SOCKETS, () => undefined);
    // An empty page of the preview's origin gives access to its localStorage before the launch.
    await this.page.goto(AUTH_CALLBACK_PATH);
    await this.setSwitches({ ...this.defaultSwitches, ...switches });
    await this.launch();
  }

  async restart() {
    // IndexedDB queues this read behind the pending writes, which a navigation would abort.
    await this.page.evaluate(() => preview.services.platform.keyValueStorage.getAllKeys());
    await this.launch();
  }

  /** Signs in through the server's page, from whichever screen is open. */
  async signIn(member: Credentials) {
    await Promise.all([
      this.page.waitForEvent('popup').then((popup) => this.submitSignInForm(popup, member)),
      this.page.evaluate(() => preview.services.signInService.signIn()),
    ]);
  }

  async submitSignInForm(signInPage: Page, { email, password }: Credentials) {
    await signInPage.locator('[name=email]').fill(email);
    await signInPage.locator('[name=password]').fill(password);
    await signInPage.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
  }

  /** Returns the page that a tap on `control` opens: the sign-in page or the store website. */
  async tapToOpenBrowser(control: Locator) {
    const [browserPage] = await Promise.all([
      this.page.context().waitForEvent('page'),
      control.tap(),
    ]);
    return browserPage;
  }

  /** While `connection` is `offline`, the browser also aborts every request to the server. */
  async setSwitches(changes: Partial<PreviewSwitches>) {
    const serverRequests = `${this.endpoints.serverUrl}/**`;
    if (changes.connection) {
      await this.page.context().unroute(serverRequests, abortAsOffline);
    }
    await this.page.evaluate(storeSwitches, { storageKey: SWITCHES_STORAGE_KEY, changes });
    if (changes.connection === 'offline') {
      await this.page.context().route(serverRequests, abortAsOffline);
    }
  }

  private async launch() {
    await this.page.goto('/');
    await this.page.waitForFunction(() => 'preview' in globalThis);
  }
}

function abortAsOffline(route: Route) {
  return route.abort('internetdisconnected');
}

function storeSwitches({ storageKey, changes }: { storageKey: string; changes: object }) {
  const switches = JSON.parse(localStorage.getItem(storageKey) ?? '{}');
  localStorage.setItem(storageKey, JSON.stringify({ ...switches, ...changes }));
  window.dispatchEvent(new StorageEvent('storage'));
}
