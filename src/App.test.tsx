import { launchTestApp } from '@test/launchTestApp';
import { actAndFlush, pressButton, renderApp } from '@test/renderApp';
import { renderPlayer } from '@test/renderPlayer';
import { render, screen } from '@testing-library/react-native';

import { App } from './App';

test('applies the appearance setting to the system', async () => {
  const { platform, settingsStore } = await renderApp();

  await actAndFlush(() => settingsStore.getState().updateSettings({ appearance: 'dark' }));

  expect(platform.setAppearance).toHaveBeenLastCalledWith('dark');
});

describe('when the services fail to start', () => {
  async function renderFailedLaunch() {
    const app = await launchTestApp();
    const ready = Promise.reject(new Error('A service failed to start'));
    render(<App services={{ ...app, ready }} />);
    await actAndFlush();
    return app;
  }

  test('reports the failure', async () => {
    await renderFailedLaunch();

    expect(screen.getByRole('heading', { name: "Otodana couldn't start" })).toBeOnTheScreen();
  });

  test('"Try again" restarts the app', async () => {
    const { platform } = await renderFailedLaunch();

    await pressButton('Try again');

    expect(platform.restartApp).toHaveBeenCalledTimes(1);
  });
});

describe('when the full-screen player throws while rendering', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  function renderThrowingPlayer() {
    return renderPlayer({
      arrange({ platform, playerViewStore }) {
        platform.components.Gradient = function ThrowingGradient() {
          if (playerViewStore.getState().playerView === 'closed') return null;
          throw new Error('Gradient failed to render');
        };
      },
    });
  }

  test('reports the failure', async () => {
    await renderThrowingPlayer();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('playback continues', async () => {
    const { platform } = await renderThrowingPlayer();

    expect(platform.audioPlayer.isAudible()).toBe(true);
  });

  test('"Try again" returns to Home', async () => {
    await renderThrowingPlayer();

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
