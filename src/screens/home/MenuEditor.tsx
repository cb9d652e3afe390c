import { useFocusEffect } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { LargeTopAppBar } from '@/components/ui/LargeTopAppBar';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAndroidBackHandler } from '@/components/ui/useAndroidBackHandler';
import { useListContentStyle } from '@/components/ui/useListContentStyle';
import { DEFAULT_MENU_LAYOUT, getHiddenKeys, getVisibleKeys } from '@/core/menu/menuLayout';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useShowSnackbar';
import { spacing } from '@/theme/dimensions';

import { HiddenTile } from './menu/HiddenTile';
import { SortableTileGrid } from './menu/SortableTileGrid';
import { TileGrid } from './menu/TileGrid';
import { useMenuEditMode } from './menu/useMenuEditMode';
import { renderTile } from './tiles/renderTile';

/** Every change is saved at once. Done, Android's Back and leaving Home all end edit mode. */
export function MenuEditor() {
  const { tiles, moveTile, setLayout } = useStore(useServices().menuStore);
  const { setIsEditing } = useMenuEditMode();
  const showSnackbar = useShowSnackbar();
  const contentStyle = useListContentStyle();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const hiddenKeys = getHiddenKeys(tiles);

  const stopEditing = useCallback(() => setIsEditing(false), [setIsEditing]);
  useAndroidBackHandler(stopEditing);
  useFocusEffect(useCallback(() => stopEditing, [stopEditing]));

  function resetLayout() {
    setLayout(DEFAULT_MENU_LAYOUT);
    showSnackbar({
      kind: 'success',
      text: 'Menu reset',
      action: { label: 'Undo', onPress: () => setLayout(tiles) },
    });
  }

  return (
    <>
      <LargeTopAppBar
        title="Edit menu"
        caption="Drag to reorder. Keep at least 1 tile."
        actions={<RoundedButton label="Done" size="small" onPress={stopEditing} />}
      />
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[contentStyle, styles.content]}
      >
        <SortableTileGrid
          tileKeys={getVisibleKeys(tiles)}
          renderTile={renderTile}
          onMove={moveTile}
          scrollViewRef={scrollViewRef}
        />
        {hiddenKeys.length > 0 && (
          <>
            <SectionHeader title="Hidden" style={styles.hiddenHeader} />
            <TileGrid tileKeys={hiddenKeys} renderTile={(key) => <HiddenTile tileKey={key} />} />
          </>
        )}
        <RoundedButton
          label="Reset to default"
          icon={RotateCcw}
          variant="text"
          onPress={resetLayout}
          style={styles.resetButton}
        />
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing[4] },
  hiddenHeader: { marginTop: spacing[10] },
  resetButton: { alignSelf: 'center', marginTop: spacing[32] },
});
