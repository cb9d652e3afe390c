import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { canHideTile, type TileKey } from '@/core/menu/menuLayout';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useShowSnackbar';
import { spacing } from '@/theme/dimensions';

import { DragDecoration } from './DragDecoration';
import { DragHandle } from './DragHandle';
import { TileCard } from './TileCard';
import { TILE_DEFINITIONS } from './tileDefinitions';
import { useTileMoveActions } from './useTileMoveActions';

const HIDE_BUTTON_SIZE = 28;
const HIDE_ICON_SIZE = 16;

export function EditableTile({ tileKey, subtitle }: { tileKey: TileKey; subtitle: string }) {
  const { menuStore, platform } = useServices();
  const showSnackbar = useShowSnackbar();
  const moveActionProps = useTileMoveActions(tileKey);

  function hideTile() {
    const { tiles, setTileVisible } = menuStore.getState();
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
        label={`Hide ${TILE_DEFINITIONS[tileKey].title}`}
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
        textAccessibilityProps={moveActionProps}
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
