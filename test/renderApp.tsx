import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { findTab } from '@/navigation/tabs';

import { flushPromises } from './flushPromises';
import { launchTestApp, type TestApp, type TestAppOptions } from './launchTestApp';

const FRAME_DURATION_MS = 16;

interface RenderOptions extends TestAppOptions {
  /** The tab or stack route to open. */
  route?: string;
  params?: object;
  /** Runs before the first render, to download, play or edit through the services. */
  arrange?: (app: TestApp) => unknown;
}

function buildNavigationState(name: string, params?: object) {
  const tabs = { name: 'Tabs', state: { routes: [{ name, params }] } };
  return { routes: findTab(name) ? [tabs] : [{ name: 'Tabs' }, { name, params }] };
}

/** Runs `action`, then lets the services and React finish the work that it caused. */
export async function actAndFlush(action: () => unknown = () => {}) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // A sheet mounts its content in the frame after it was opened.
  await act(async () => jest.advanceTimersByTime(FRAME_DURATION_MS));
}

export function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  return actAndFlush(() => void fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole('button', { name }));
}

/** Renders the whole app, with the real services on a fake phone. */
export async function renderApp({
  route = 'Home',
  params,
  arrange,
  ...options
}: RenderOptions = {}) {
  const app = await launchTestApp(options);
  await arrange?.(app);
  await flushPromises();

  render(<App services={app} initialNavigationState={buildNavigationState(route, params)} />);
  await actAndFlush();
  return app;
}
