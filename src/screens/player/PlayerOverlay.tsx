import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useHasQueue } from '@/hooks/useHasQueue';
import { useServices } from '@/hooks/useServices';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { KaraokeView } from './karaoke/KaraokeView';
import { usePlayerLayout } from './layouts/usePlayerLayout';
import { NowPlayingView } from './NowPlayingView';
import { PlayerBackdrop } from './PlayerBackdrop';
import { PlayerModal } from './PlayerModal';

/** The full-screen player, above the navigator. */
export function PlayerOverlay() {
  const { playerView, setPlayerView } = useStore(useServices().playerViewStore);
  const hasQueue = useHasQueue();
  const { hasLyricsColumn } = usePlayerLayout();
  const isOpen = playerView !== 'closed';
  // The last open view stays on screen until the closing animation ends.
  const [renderedView, setRenderedView] = useState(playerView);
  if (renderedView !== playerView && (isOpen || !hasQueue)) setRenderedView(playerView);

  useEffect(() => {
    if (isOpen && !hasQueue) setPlayerView('closed');
  }, [isOpen, hasQueue, setPlayerView]);

  if (renderedView === 'closed' || !hasQueue) return null;
  return (
    <ThemeProvider colorScheme="dark">
      <PlayerModal
        isOpen={isOpen}
        onBack={() => setPlayerView(playerView === 'karaoke' ? 'lyrics' : 'closed')}
        onClosed={() => setRenderedView('closed')}
        background={<PlayerBackdrop isDimmed={hasLyricsColumn || renderedView !== 'cover'} />}
      >
        {renderedView === 'karaoke' ? (
          <KaraokeView />
        ) : (
          <NowPlayingView showsLyrics={renderedView === 'lyrics'} />
        )}
      </PlayerModal>
    </ThemeProvider>
  );
}
