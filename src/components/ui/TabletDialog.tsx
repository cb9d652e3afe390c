import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { BottomBarsInsetContext } from './BottomBarsInsetContext';
import type { SheetLayoutProps } from './SheetLayoutProps';
import { SheetPresenter } from './SheetPresenter';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/** A card centered in a transparent full-height sheet, which shrinks for the keyboard. */
export function TabletDialog({ onClose, heightRatio, children }: SheetLayoutProps) {
  const styles = useStyles();
  const { height: windowHeight } = useWindowLayout();

  return (
    <SheetPresenter
      onClose={onClose}
      snapPoints={FULL_HEIGHT_SNAP_POINTS}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      keyboardBehavior="extend"
      backgroundComponent={null}
      handleComponent={null}
    >
      <View style={[layoutStyles.centerChildren, styles.container]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        {heightRatio === undefined ? (
          <View style={styles.dialog}>
            <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
              {children}
            </ScrollView>
          </View>
        ) : (
          <View style={[styles.dialog, { height: windowHeight * heightRatio }]}>
            <BottomBarsInsetContext value={0}>{children}</BottomBarsInsetContext>
          </View>
        )}
      </View>
    </SheetPresenter>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  container: { flex: 1, padding: spacing[32] },
  dialog: {
    width: sizes.dialogWidth,
    flexShrink: 1,
    paddingTop: spacing[20],
    paddingBottom: spacing[14],
    borderRadius: radii.extraLarge,
    backgroundColor: colors.containerDefault,
    boxShadow: shadows.elevationPlayer,
  },
}));
