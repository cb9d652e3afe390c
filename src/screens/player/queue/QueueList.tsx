import ListMusic from 'lucide-react-native/icons/list-music';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { ReorderableTrackList } from '@/components/reorder/ReorderableTrackList';
import { StatusView } from '@/components/ui/StatusView';
import { getCurrentEntry, getUpcomingEntries, type QueueEntry } from '@/core/queue/queue';
import { useServices } from '@/hooks/useServices';

import { QueueListHeader } from './QueueListHeader';

export function QueueList({ onClearPress }: { onClearPress: () => void }) {
  const { queueStore, playbackController } = useServices();
  const { skipToEntry, removeEntry, moveUpcomingEntry } = playbackController;
  const queue = useStore(queueStore, (state) => state.queue);
  const upcomingEntries = getUpcomingEntries(queue);
  const handleEntryPress = useCallback((entry: QueueEntry) => skipToEntry(entry.id), [skipToEntry]);
  const handleRemove = useCallback((entry: QueueEntry) => removeEntry(entry.id), [removeEntry]);

  return (
    <ReorderableTrackList
      // A track change shifts every index, so it must cancel a drag and return to the top.
      key={getCurrentEntry(queue)?.id}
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
