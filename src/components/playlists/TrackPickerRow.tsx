import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';

import { describeItem } from '@/components/tracks/trackLabels';
import { TrackSummary } from '@/components/tracks/TrackSummary';
import { Badge } from '@/components/ui/Badge';
import { IconContainer } from '@/components/ui/IconContainer';
import { PressableRow } from '@/components/ui/PressableRow';
import type { Track } from '@/core/library/track';
import { createThemedStyles } from '@/theme/createThemedStyles';

const CHECK_CIRCLE_SIZE = 24;
const CHECK_ICON_SIZE = 16;

interface TrackPickerRowProps {
  track: Track;
  highlight: string;
  isSelected: boolean;
  isInPlaylist: boolean;
  onToggle: (trackId: string) => void;
}

export const TrackPickerRow = memo(function TrackPickerRow({
  track,
  highlight,
  isSelected,
  isInPlaylist,
  onToggle,
}: TrackPickerRowProps) {
  const styles = useStyles();
  const description = describeItem(track.title, track.artistName, track);

  return (
    <PressableRow
      role="checkbox"
      aria-checked={isSelected}
      aria-label={isInPlaylist ? `${description}, Already added` : description}
      onPress={() => onToggle(track.id)}
    >
      <TrackSummary track={track} highlight={highlight} />
      {isInPlaylist && <Badge label="Added" />}
      {isSelected ? (
        <IconContainer
          icon={Check}
          variant="filled"
          size={CHECK_CIRCLE_SIZE}
          iconSize={CHECK_ICON_SIZE}
          radius="full"
        />
      ) : (
        <View style={styles.emptyCircle} />
      )}
    </PressableRow>
  );
});

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  emptyCircle: {
    width: CHECK_CIRCLE_SIZE,
    height: CHECK_CIRCLE_SIZE,
    borderWidth: sizes.borderEmphasized,
    borderRadius: radii.full,
    borderColor: colors.contentSecondary,
  },
}));
