import CircleMinus from 'lucide-react-native/icons/circle-minus';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import X from 'lucide-react-native/icons/x';
import { memo, useEffect } from 'react';
import { View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { getTrackTitle } from '@/components/player/getTrackTitle';
import { TrackSummary } from '@/components/tracks/TrackSummary';
import { IconButton } from '@/components/ui/IconButton';
import { PressableRow } from '@/components/ui/PressableRow';
import type { PlaylistEntry } from '@/core/playlists/playlist';
import { usePlatform } from '@/hooks/usePlatform';
import { useTrack } from '@/hooks/useTrack';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { sizes, spacing } from '@/theme/dimensions';

import { useMoveActions, type RowPosition } from './useMoveActions';

const BUTTON_SIZE = 32;
const ROW_MARGIN = spacing[8];

const REMOVE_BUTTON_PROPS = {
  leading: { icon: CircleMinus, color: 'errorContent', size: 26, iconSize: sizes.iconBar },
  trailing: { icon: X, color: 'contentSecondary', size: BUTTON_SIZE, iconSize: sizes.iconSmall },
} as const;

/** A row renders again whenever its index changes, which its summary does not depend on. */
const MemoizedTrackSummary = memo(TrackSummary);

export interface RowControls extends Pick<RowPosition, 'onMove'> {
  removeButtonPosition: keyof typeof REMOVE_BUTTON_PROPS;
  onRemove: (entry: PlaylistEntry, index: number) => void;
  onEntryPress?: (entry: PlaylistEntry) => void;
}

function useDragHaptics(isDragged: boolean) {
  const { haptics } = usePlatform();
  useEffect(() => {
    if (!isDragged) return;
    haptics.trigger('medium');
    return () => haptics.trigger('medium');
  }, [haptics, isDragged]);
}

export const ReorderableTrackRow = memo(function ReorderableTrackRow({
  entry,
  removeButtonPosition,
  onRemove,
  onEntryPress,
  ...position
}: RowControls & RowPosition & { entry: PlaylistEntry }) {
  const styles = useStyles();
  const track = useTrack(entry.trackId);
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const moveActions = useMoveActions(position);
  useDragHaptics(isDragged);

  const title = getTrackTitle(track);
  const removeButton = (
    <IconButton
      {...REMOVE_BUTTON_PROPS[removeButtonPosition]}
      label={`Remove ${title}`}
      onPress={() => onRemove(entry, position.index)}
    />
  );

  return (
    <PressableRow
      role={onEntryPress ? 'button' : undefined}
      horizontalPadding={spacing.screenMargin - ROW_MARGIN}
      style={[styles.row, isDragged && styles.draggedRow]}
      onPress={onEntryPress && (() => onEntryPress(entry))}
      onLongPress={startDrag}
      leading={removeButtonPosition === 'leading' && removeButton}
      trailing={
        <View style={styles.trailingControls}>
          {removeButtonPosition === 'trailing' && removeButton}
          <IconButton
            {...moveActions}
            icon={GripHorizontal}
            label={`Reorder ${title}`}
            size={BUTTON_SIZE}
            color="contentSecondary"
            onPressIn={startDrag}
          />
        </View>
      }
    >
      <MemoizedTrackSummary track={track} />
    </PressableRow>
  );
});

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  row: { marginHorizontal: ROW_MARGIN, borderRadius: radii.large },
  draggedRow: {
    backgroundColor: colors.containerElevated,
    boxShadow: shadows.elevationDrag,
    // Unlike a border, an outline does not change the row's measured height.
    outlineStyle: 'solid',
    outlineWidth: sizes.borderEmphasized,
    outlineColor: colors.accentContent,
  },
  trailingControls: { flexDirection: 'row', gap: sizes.touchTarget - BUTTON_SIZE },
}));
