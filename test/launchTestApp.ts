import { createAppServices } from '@/createAppServices';

import type { FixtureData } from '../dev/fixtures/fixtureTypes';
import { createFakePhone, type FakePhone, type PhoneOptions } from './fakes/createFakePhone';
import { createFakePlatform } from './fakes/createFakePlatform';
import { createFakeServer, type FakeServer } from './fakes/createFakeServer';
import { flushPromises } from './flushPromises';

/** The fake clock's start in every test: Friday, 8 January 2027, 9:41 local time. */
export const TEST_START_TIME = new Date(2027, 0, 8, 9, 41);

export interface TestAppOptions extends PhoneOptions, Partial<FixtureData> {
  isSignedIn?: boolean;
}

export type TestApp = Awaited<ReturnType<typeof launchTestApp>>;

async function launchApp(server: FakeServer, phone: FakePhone, adapterOverrides = {}) {
  const platform = { ...createFakePlatform(server, phone), ...adapterOverrides };
  const services = createAppServices(platform);
  await services.ready;
  await flushPromises();

  /** Ends this launch with its timers, and starts the app again on the same phone. */
  async function relaunch(nextAdapterOverrides = {}) {
    await flushPromises();
    jest.clearAllTimers();
    return launchApp(server, phone, nextAdapterOverrides);
  }

  return { ...services, platform, server, phone, relaunch };
}

/** Starts the real stores and services on a fake phone, under fake timers, without React. */
export async function launchTestApp(options: TestAppOptions = {}) {
  const { isSignedIn, connectionType, audioItems, musicPermission, ...fixtures } = options;
  jest.useFakeTimers({ now: TEST_START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  const phone = createFakePhone({ audioItems, musicPermission });
  const app = await launchApp(createFakeServer(fixtures), phone);

  if (isSignedIn) await app.signInService.signIn();
  await flushPromises();
  if (connectionType) app.platform.networkMonitor.setConnectionType(connectionType);
  await flushPromises();
  return app;
}
