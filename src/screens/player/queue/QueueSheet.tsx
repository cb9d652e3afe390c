import { useState } from 'react';

import { CreatePlaylistSheet } from '@/components/playlists/CreatePlaylistSheet';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { getPlayOrder } from '@/core/queue/queue';
import { useServices } from '@/hooks/useServices';

import { QueueHeader } from './QueueHeader';
import { QueueList } from './QueueList';

const HEIGHT_RATIO = 0.72;

/** It is open while mounted. */
export function QueueSheet({ onClose }: { onClose: () => void }) {
  const { queueStore, playbackController } = useServices();
  const [trackIdsToSave, setTrackIdsToSave] = useState<string[]>();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function startSaving() {
    setTrackIdsToSave(getPlayOrder(queueStore.getState().queue).map((entry) => entry.trackId));
  }

  return (
    <>
      <ModalSheet
        visible
        title="Queue"
        header={<QueueHeader onSavePress={startSaving} onClose={onClose} />}
        heightRatio={HEIGHT_RATIO}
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
          // The queue would cover the snackbar that confirms the new playlist.
          onCreated={onClose}
        />
      )}
    </>
  );
}
