import { useState } from 'react';

import { CreatePlaylistSheet } from '@/components/playlists/CreatePlaylistSheet';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { getPlayOrder } from '@/core/queue/queue';
import { useServices } from '@/hooks/useServices';
import { usePlayerLayout } from '@/screens/player/layouts/usePlayerLayout';

import { QueueHeader } from './QueueHeader';
import { QueueList } from './QueueList';

const HEIGHT_RATIO = 0.72;
const PHONE_LANDSCAPE_HEIGHT_RATIO = 0.94;

/** It is open while mounted, except while one of its actions shows a sheet of its own. */
export function QueueSheet({ onClose }: { onClose: () => void }) {
  const { queueStore, playbackController } = useServices();
  const { isPhoneLandscape } = usePlayerLayout();
  const [trackIdsToSave, setTrackIdsToSave] = useState<string[]>();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function startSaving() {
    setTrackIdsToSave(getPlayOrder(queueStore.getState().queue).map((entry) => entry.trackId));
  }

  return (
    <>
      <ModalSheet
        visible={!isConfirmingClear && !trackIdsToSave}
        title="Queue"
        header={<QueueHeader onSavePress={startSaving} onClose={onClose} />}
        heightRatio={isPhoneLandscape ? PHONE_LANDSCAPE_HEIGHT_RATIO : HEIGHT_RATIO}
        onClose={onClose}
      >
        <QueueList onClearPress={() => setIsConfirmingClear(true)} />
      </ModalSheet>
      <ConfirmationSheet
        visible={isConfirmingClear}
        title="Clear the queue?"
        message="Everything after the current track is removed."
        confirmLabel="Clear queue"
        onConfirm={playbackController.clearUpcoming}
        onClose={() => setIsConfirmingClear(false)}
      />
      {trackIdsToSave && (
        <CreatePlaylistSheet
          trackIds={trackIdsToSave}
          onClose={() => setTrackIdsToSave(undefined)}
        />
      )}
    </>
  );
}
