import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useStore } from 'zustand';

import { TrackMenu } from '@/components/tracks/TrackMenu';
import { IconButton } from '@/components/ui/IconButton';
import type { Track } from '@/core/library/track';
import { useCurrentTrack } from '@/hooks/useCurrentTrack';
import { useServices } from '@/hooks/useServices';
import { useLyricsMenuItems } from '@/screens/player/lyrics/useLyricsMenuItems';
import { sizes } from '@/theme/dimensions';

import { SleepTimerSheet } from './SleepTimerSheet';
import { useSleepTimerLabel } from './useSleepTimerLabel';

/** The player's menu button, preceded by a shortcut to the sleep timer while one runs. */
export function PlayerMenuButtons() {
  const currentTrack = useCurrentTrack();
  const lyricsItems = useLyricsMenuItems();
  const sleepTimer = useStore(useServices().playbackStore, (state) => state.sleepTimer);
  const sleepTimerLabel = useSleepTimerLabel(sleepTimer);
  // Captured on the press, because the next track can start while the menu is open.
  const [menuTrack, setMenuTrack] = useState<Track>();
  const [isSleepTimerOpen, setIsSleepTimerOpen] = useState(false);
  const sleepTimerItem = {
    label: sleepTimerLabel,
    icon: Moon,
    onPress: () => setIsSleepTimerOpen(true),
  };

  return (
    <>
      {sleepTimer && (
        <IconButton
          {...sleepTimerItem}
          iconSize={sizes.iconSmall}
          iconFilled
          color="accentContent"
        />
      )}
      <IconButton
        icon={Ellipsis}
        label="Player menu"
        disabled={!currentTrack}
        onPress={() => setMenuTrack(currentTrack)}
      />
      {menuTrack && (
        <TrackMenu
          track={menuTrack}
          extraItems={[sleepTimerItem, ...(menuTrack.id === currentTrack?.id ? lyricsItems : [])]}
          onClose={() => setMenuTrack(undefined)}
        />
      )}
      <SleepTimerSheet
        title={sleepTimerLabel}
        sleepTimer={sleepTimer}
        visible={isSleepTimerOpen}
        onClose={() => setIsSleepTimerOpen(false)}
      />
    </>
  );
}
