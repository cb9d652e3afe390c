import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetModalProps,
} from '@gorhom/bottom-sheet';
import { use, useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion } from '@/theme/effects';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useTheme } from '@/theme/useTheme';

import { SheetContainer } from './SheetContainer';
import { SheetPhaseProvider, type SheetPhaseHandle } from './SheetPhaseProvider';
import { OpenSheetCountContext } from './SheetProvider';
import { useAndroidBackHandler } from './useAndroidBackHandler';

const OPEN_ANIMATION = { ...motion.springs.sheet, overshootClamping: true };
const CLOSE_ANIMATION = { duration: motion.durationsMs.sheetClose, easing: Easing.in(Easing.quad) };

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes the sheet"
      style={{ backgroundColor: colors.scrim }}
    />
  );
}

interface SheetPresenterProps extends Omit<BottomSheetModalProps, 'children'> {
  onClose: () => void;
  children: ReactNode;
}

/**
 * Presents a `BottomSheetModal` for as long as it is mounted. After it unmounts, the portal keeps
 * the last `children` on screen until the closing animation ends.
 */
export function SheetPresenter({ onClose, children, ...sheetProps }: SheetPresenterProps) {
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const phaseRef = useRef<SheetPhaseHandle>(null);
  const addToOpenSheetCount = use(OpenSheetCountContext);
  useAndroidBackHandler(onClose);

  useEffect(() => {
    addToOpenSheetCount(1);
    return () => addToOpenSheetCount(-1);
  }, [addToOpenSheetCount]);

  // A layout effect is cleaned up before the portal, which removes only a sheet already dismissed.
  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    const markClosing = () => phaseRef.current?.setPhase('closing');
    Keyboard.dismiss();
    sheet?.present();
    return () => {
      markClosing();
      sheet?.dismiss(CLOSE_ANIMATION);
    };
  }, []);

  // After an unmount, a late `onClose` could close the sheet that the caller opened next.
  function handleDismiss() {
    const isMounted = sheetRef.current !== null;
    if (isMounted) onClose();
  }

  function handleSnap(snapIndex: number) {
    if (snapIndex === 0) phaseRef.current?.setPhase('open');
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      stackBehavior="push"
      topInset={insets.top}
      animationConfigs={OPEN_ANIMATION}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // By default the sheet is a single accessibility element, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      containerComponent={SheetContainer}
      onChange={handleSnap}
      onDismiss={handleDismiss}
      {...sheetProps}
    >
      <ThemeProvider colorScheme={colorScheme}>
        <SheetPhaseProvider ref={phaseRef}>{children}</SheetPhaseProvider>
      </ThemeProvider>
    </BottomSheetModal>
  );
}
