import {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/dimensions';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { BottomBarsInsetContext } from './BottomBarsInsetContext';
import type { SheetLayoutProps } from './SheetLayoutProps';
import { SheetPresenter } from './SheetPresenter';

// The library's own background and handle are announced as adjustable controls, but have no actions.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View pointerEvents="none" style={style} />;
}

function SheetHandle({
  indicatorStyle,
}: BottomSheetHandleProps & { indicatorStyle?: StyleProp<ViewStyle> }) {
  return <View style={indicatorStyle} />;
}

export function PhoneSheet({ onClose, heightRatio, children }: SheetLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowLayout();
  const fitsContent = heightRatio === undefined;
  const snapPoints = useMemo(
    () => (heightRatio === undefined ? undefined : [windowHeight * heightRatio]),
    [heightRatio, windowHeight],
  );

  return (
    <SheetPresenter
      onClose={onClose}
      snapPoints={snapPoints}
      enableDynamicSizing={fitsContent}
      // In a fixed-height sheet, vertical gestures on the content belong to the caller's list.
      enableContentPanningGesture={fitsContent}
      style={{ marginLeft: insets.left, marginRight: insets.right }}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      handleComponent={SheetHandle}
      handleIndicatorStyle={styles.handle}
    >
      {fitsContent ? (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing[8] }}
        >
          {children}
        </BottomSheetScrollView>
      ) : (
        <BottomBarsInsetContext value={insets.bottom}>{children}</BottomBarsInsetContext>
      )}
    </SheetPresenter>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  background: {
    borderTopLeftRadius: radii.extraLarge,
    borderTopRightRadius: radii.extraLarge,
    backgroundColor: colors.containerDefault,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing[10],
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
}));
