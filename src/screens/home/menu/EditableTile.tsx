import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useMoveActions } from '@/components/reorder/useMoveActions';
import { IconButton } from '@/components/ui/IconButton';
import { canHideTile, getVisibleKeys, type TileKey } from '@/core/menu/menuLayout';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useShowSnackbar';
import { spacing } from '@/theme/dimensions';

import { DragDecoration } from './DragDecoration';
import { DragHandle } from './DragHandle';
import { TileCard } from './TileCard';
import { TILE_DEFINITIONS } from './tileDefinitions';

const HIDE_BUTTON_SIZE = 28;
const HIDE_ICON_SIZE = 16;

export function EditableTile({ tileKey, subtitle }: { tileKey: TileKey; subtitle: string }) {
  const { menuStore, platform } = useServices();
  const showSnackbar = useShowSnackbar();
  const { tiles, moveTile, setTileVisible } = useStore(menuStore);
  const { title } = TILE_DEFINITIONS[tileKey];
  const visibleKeys = getVisibleKeys(tiles);
  const moveActionProps = useMoveActions({
    index: visibleKeys.indexOf(tileKey),
    isLast: visibleKeys.at(-1) === tileKey,
    onMove: (_fromIndex, toIndex) => moveTile(tileKey, toIndex),
  });

  function hideTile() {
    if (canHideTile(tiles)) {
      platform.haptics.trigger('light');
      setTileVisible(tileKey, false);
    } else {
      platform.haptics.trigger('medium');
      showSnackbar({ kind: 'info', text: 'Keep at least 1 tile' });
    }
  }

  const controls = (
    <View style={styles.controls}>
      <IconButton
        icon={EyeOff}
        label={`Hide ${title}`}
        variant="neutral"
        color="contentSecondary"
        size={HIDE_BUTTON_SIZE}
        iconSize={HIDE_ICON_SIZE}
        onPress={hideTile}
      />
      <DragHandle testID={`${tileKey}-drag-handle`} />
    </View>
  );

  return (
    <DragDecoration>
      <TileCard
        tileKey={tileKey}
        subtitle={subtitle}
        subtitleLineCount={1}
        accessory={controls}
        textAccessibilityProps={{
          accessible: true,
          role: 'button',
          'aria-label': `Move ${title}`,
          ...moveActionProps,
        }}
      />
    </DragDecoration>
  );
}

const styles = StyleSheet.create({
  // The gap keeps the two touch targets from overlapping.
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[20],
    marginRight: -spacing[2],
  },
});
