import { flushPromises } from './flushPromises';
import type { TestApp } from './launchTestApp';

export async function signIn({ signInService }: TestApp) {
  await signInService.signIn();
  await flushPromises();
}

export async function signOut({ sessionService }: TestApp) {
  await sessionService.signOut();
  await flushPromises();
}

export async function returnToApp({ platform }: TestApp) {
  platform.foregroundMonitor.setForeground(false);
  platform.foregroundMonitor.setForeground(true);
  await flushPromises();
}
