import { LandscapeLayout } from './layouts/LandscapeLayout';
import { PortraitLayout } from './layouts/PortraitLayout';
import { TabletLayout } from './layouts/TabletLayout';
import { usePlayerLayout } from './layouts/usePlayerLayout';

export function NowPlayingView({ showsLyrics }: { showsLyrics: boolean }) {
  const { hasLyricsColumn, isPhoneLandscape } = usePlayerLayout();
  if (hasLyricsColumn) return <TabletLayout />;
  if (isPhoneLandscape) return <LandscapeLayout showsLyrics={showsLyrics} />;
  return <PortraitLayout showsLyrics={showsLyrics} />;
}
