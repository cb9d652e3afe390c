import { fireEvent, screen } from '@testing-library/react-native';

import { DEVICE_SONGS } from './playback';
import { createPlaylist } from './playlists';
import { actAndFlush, pressButton, renderApp } from './renderApp';

/** Opens the playlist "Drive" from the Playlists screen, on a phone that has `DEVICE_SONGS`. */
export async function renderPlaylist(
  trackIds: string[],
  { arrange, ...options }: Parameters<typeof renderApp>[0] = {},
) {
  const app = await renderApp({
    route: 'Playlists',
    audioItems: DEVICE_SONGS,
    async arrange(launchedApp) {
      createPlaylist(launchedApp, trackIds);
      await arrange?.(launchedApp);
    },
    ...options,
  });
  await pressButton(/^Playlist: Drive/);
  return app;
}

export function enterPlaylistName(name: string) {
  return actAndFlush(() => fireEvent.changeText(screen.getByLabelText('Name'), name));
}

export function toggleTrack(title: string) {
  return actAndFlush(() =>
    fireEvent.press(screen.getByRole('checkbox', { name: new RegExp(`^${title}`) })),
  );
}
