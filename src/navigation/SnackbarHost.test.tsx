import { render, screen } from '@testing-library/react-native';

import { ServicesContext } from '@/hooks/useServices';
import { launchTestApp } from '@test/launchTestApp';
import { actAndFlush, pressButton } from '@test/renderApp';

import { SnackbarHost } from './SnackbarHost';

const TOLERANCE_MS = 100;

async function renderSnackbar(message = {}) {
  const app = await launchTestApp();
  app.snackbarStore.getState().showSnackbar({ kind: 'success', text: 'Menu reset', ...message });
  render(
    <ServicesContext value={app}>
      <SnackbarHost bottomOffset={0} />
    </ServicesContext>,
  );
  return app;
}

function advanceTime(durationMs: number) {
  return actAndFlush(() => jest.advanceTimersByTime(durationMs));
}

test('announces the message to screen readers', async () => {
  const { platform } = await renderSnackbar();

  expect(platform.announceToScreenReader).toHaveBeenCalledWith('Menu reset');
});

test.each([
  ['a success message', 2_400, { kind: 'success' }],
  ['an error message', 3_800, { kind: 'error' }],
  ['a message with an action', 5_000, { action: { label: 'Undo', onPress() {} } }],
])('shows %s for %d ms', async (_description, durationMs, message) => {
  await renderSnackbar(message);

  await advanceTime(durationMs - TOLERANCE_MS);
  expect(screen.getByText('Menu reset')).toBeOnTheScreen();

  await advanceTime(TOLERANCE_MS);
  expect(screen.queryByText('Menu reset')).toBeNull();
});

test('restarts the timeout for a message that replaces another', async () => {
  const { snackbarStore } = await renderSnackbar();
  await advanceTime(2_000);

  await actAndFlush(() => snackbarStore.getState().showSnackbar({ kind: 'info', text: 'Queued' }));
  await advanceTime(2_000);

  expect(screen.getByRole('alert')).toHaveTextContent('Queued');
});

test('keeps a message that the pressed action shows', async () => {
  const onPress = () => app.snackbarStore.getState().showSnackbar({ kind: 'info', text: 'Undone' });
  const app = await renderSnackbar({ action: { label: 'Undo', onPress } });

  await pressButton('Undo');

  expect(screen.getByRole('alert')).toHaveTextContent('Undone');
});

test('dismisses the message when its action is pressed', async () => {
  await renderSnackbar({ action: { label: 'Undo', onPress() {} } });

  await pressButton('Undo');

  expect(screen.queryByRole('alert')).toBeNull();
});
