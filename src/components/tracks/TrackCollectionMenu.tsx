import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import { useEffect, useState, type ReactNode } from 'react';

import { AddToPlaylistSheet } from '@/components/playlists/AddToPlaylistSheet';
import { OverflowMenu, type OverflowMenuItem } from '@/components/ui/OverflowMenu';
import { getPlayableTrackIds, type Track } from '@/core/library/track';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useShowSnackbar';

interface TrackCollectionMenuProps {
  title: string;
  header?: ReactNode;
  tracks: readonly Track[];
  extraItems: readonly OverflowMenuItem[];
  onClose: () => void;
}

function useQueueMenuItems(tracks: readonly Track[]): OverflowMenuItem[] {
  const { playbackController } = useServices();
  const showSnackbar = useShowSnackbar();
  const trackIds = getPlayableTrackIds(tracks);

  function playNext() {
    playbackController.playNext(trackIds);
    showSnackbar({ kind: 'success', text: 'Playing next' });
  }

  function addToQueue() {
    playbackController.addToQueue(trackIds);
    showSnackbar({ kind: 'success', text: 'Added to queue' });
  }

  if (trackIds.length === 0) return [];
  return [
    { label: 'Play next', icon: ListStart, onPress: playNext },
    { label: 'Add to queue', icon: ListEnd, onPress: addToQueue },
  ];
}

/** Offers the queue and playlist actions for `tracks`, then `extraItems`. It is open while mounted. */
export function TrackCollectionMenu({
  tracks,
  extraItems,
  onClose,
  ...menuProps
}: TrackCollectionMenuProps) {
  const queueItems = useQueueMenuItems(tracks);
  // The menu closes before an item runs, and `onClose` would then unmount the playlist sheet too.
  const [step, setStep] = useState<'menu' | 'playlists' | 'closed'>('menu');

  useEffect(() => {
    if (step === 'closed') onClose();
  }, [step, onClose]);

  if (step === 'playlists') {
    return <AddToPlaylistSheet trackIds={tracks.map(({ id }) => id)} onClose={onClose} />;
  }
  return (
    <OverflowMenu
      {...menuProps}
      visible
      onClose={() => setStep('closed')}
      items={[
        ...queueItems,
        { label: 'Add to playlist', icon: ListPlus, onPress: () => setStep('playlists') },
        ...extraItems,
      ]}
    />
  );
}
