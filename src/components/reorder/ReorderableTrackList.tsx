import { useCallback, useMemo, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListRenderItem } from 'react-native-reorderable-list';

import { useListContentStyle } from '@/components/ui/useListContentStyle';
import type { PlaylistEntry } from '@/core/playlists/playlist';
import { motion } from '@/theme/effects';

import { ReorderableTrackRow, type RowControls } from './ReorderableTrackRow';
import { useDragCancellation } from './useDragCancellation';

/** Activation cancels a press in any row, so this is not less than Android's touch slop. */
const DRAG_ACTIVATION_DISTANCE = 8;
/** In viewport heights. A removal renders every mounted row again, as their indexes change. */
const RENDER_WINDOW_SIZE = 5;
/** Disables the library's default fading and scaling of the dragged row. */
const CELL_ANIMATIONS = { opacity: 1, transform: [] };

interface ReorderableTrackListProps extends RowControls {
  entries: readonly PlaylistEntry[];
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
}

function getEntryKey(entry: PlaylistEntry): string {
  return String(entry.id);
}

/** The entries of a playlist or of the queue. Rows are memoized, so pass stable callbacks. */
export function ReorderableTrackList({
  entries,
  removeButtonPosition,
  onMove,
  onRemove,
  onEntryPress,
  ...listProps
}: ReorderableTrackListProps) {
  const contentStyle = useListContentStyle();
  const data = useMemo(() => entries.slice(), [entries]);
  const { cancellationCount, dragHandlers } = useDragCancellation(entries);
  // Only a vertical movement activates the drag, so that the back swipe keeps working.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
    [],
  );

  const renderRow = useCallback<ReorderableListRenderItem<PlaylistEntry>>(
    ({ item, index }) => (
      <ReorderableTrackRow
        entry={item}
        index={index}
        isLast={index === entries.length - 1}
        removeButtonPosition={removeButtonPosition}
        onMove={onMove}
        onRemove={onRemove}
        onEntryPress={onEntryPress}
      />
    ),
    [entries.length, removeButtonPosition, onMove, onRemove, onEntryPress],
  );

  return (
    <ReorderableList
      // The library schedules one worklet per removed row. Remounting skips that for a cleared list.
      key={entries.length === 0 ? 'empty' : cancellationCount}
      {...listProps}
      {...dragHandlers}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      data={data}
      keyExtractor={getEntryKey}
      renderItem={renderRow}
      windowSize={RENDER_WINDOW_SIZE}
      panGesture={panGesture}
      shouldUpdateActiveItem
      cellAnimations={CELL_ANIMATIONS}
      animationDuration={motion.durationsMs.reorder}
      onReorder={({ from, to }) => onMove(from, to)}
    />
  );
}
