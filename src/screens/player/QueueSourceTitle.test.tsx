import { screen } from '@testing-library/react-native';

import { buildAlbum, downloadProduct, switchMember } from '@test/downloads';
import { playTracks } from '@test/playback';
import { actAndFlush, renderApp } from '@test/renderApp';

test("does not show another member the first member's album title", async () => {
  const app = await renderApp({
    isSignedIn: true,
    products: [buildAlbum('album', 2)],
    async arrange(app) {
      await downloadProduct(app, 'album');
      await playTracks(app, ['album-1'], { source: { kind: 'album', title: 'Harbour Lights' } });
      app.playerViewStore.getState().setPlayerView('cover');
    },
  });
  Object.assign(app.server.data, { products: [], tracks: [] });

  await actAndFlush(() => switchMember(app, 'member-2'));

  expect(screen.getByText('Your queue')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Harbour Lights/)).toHaveLength(0);
});
