import ListMusic from 'lucide-react-native/icons/list-music';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { ReorderableTrackList } from '@/components/reorder/ReorderableTrackList';
import { StatusView } from '@/components/ui/StatusView';
import { getUpcomingEntries, type QueueEntry } from '@/core/queue/queue';
import { useServices } from '@/hooks/useServices';

import { QueueListHeader } from './QueueListHeader';

export function QueueList({ onClearPress }: { onClearPress: () => void }) {
  const { queueStore, playbackController } = useServices();
  const { skipToEntry, removeEntry, moveUpcomingEntry } = playbackController;
  const upcomingEntries = useStore(queueStore, (state) => getUpcomingEntries(state.queue));
  const [pressedEntryId, setPressedEntryId] = useState<number>();
  const handleEntryPress = useCallback(
    (entry: QueueEntry) => {
      skipToEntry(entry.id);
      setPressedEntryId(entry.id);
    },
    [skipToEntry],
  );
  const handleRemove = useCallback((entry: QueueEntry) => removeEntry(entry.id), [removeEntry]);

  return (
    <ReorderableTrackList
      // A pressed entry moves to the header, so the list returns to the top.
      key={pressedEntryId}
      entries={upcomingEntries}
      removeButtonPosition="trailing"
      onEntryPress={handleEntryPress}
      onRemove={handleRemove}
      onMove={moveUpcomingEntry}
      ListHeaderComponent={
        <QueueListHeader upcomingEntries={upcomingEntries} onClearPress={onClearPress} />
      }
      ListEmptyComponent={
        <StatusView
          icon={ListMusic}
          title="Nothing up next"
          message="Add more from any track's menu."
        />
      }
    />
  );
}
