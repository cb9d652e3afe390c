import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetModalProps,
} from '@gorhom/bottom-sheet';
import {
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { Easing, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion } from '@/theme/effects';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useTheme } from '@/theme/useTheme';

import { FADE_ANIMATION, SheetContainer } from './SheetContainer';
import { SheetPhaseProvider, type SheetPhaseHandle } from './SheetPhaseProvider';
import { OpenSheetCountContext } from './SheetProvider';
import { useAndroidBackHandler } from './useAndroidBackHandler';

const OPEN_ANIMATION = { ...motion.springs.sheet, overshootClamping: true };
const CLOSE_ANIMATION = { duration: motion.durationsMs.sheetClose, easing: Easing.in(Easing.quad) };
/** Keeps the sheet in place, and mounted, until `SheetContainer` has faded out. */
const HOLD_ANIMATION = { ...FADE_ANIMATION, easing: Easing.steps(1, false) };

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
  const isMotionReduced = useReducedMotion();
  const [fadesOut, setFadesOut] = useState(false);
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
      sheet?.dismiss(isMotionReduced ? HOLD_ANIMATION : CLOSE_ANIMATION);
    };
  }, [isMotionReduced]);

  const renderContainer = useCallback(
    (containerProps: PropsWithChildren) => (
      <SheetPhaseProvider ref={phaseRef}>
        <SheetContainer {...containerProps} />
      </SheetPhaseProvider>
    ),
    [],
  );

  // After an unmount, a late `onClose` could close the sheet that the caller opened next.
  function handleDismiss() {
    const isMounted = sheetRef.current !== null;
    if (isMounted) onClose();
  }

  function handleSnap(snapIndex: number) {
    if (snapIndex !== 0) return;
    phaseRef.current?.setPhase('open');
    setFadesOut(isMotionReduced);
  }

  // After a drag or a tap on the backdrop, the library closes the sheet with `animationConfigs`.
  function handleAnimationStart(_fromIndex: number, toIndex: number) {
    if (fadesOut && toIndex === -1) phaseRef.current?.setPhase('closing');
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      stackBehavior="push"
      topInset={insets.top}
      animationConfigs={fadesOut ? HOLD_ANIMATION : OPEN_ANIMATION}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // By default the sheet is a single accessibility element, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      containerComponent={renderContainer}
      onAnimate={handleAnimationStart}
      onChange={handleSnap}
      onDismiss={handleDismiss}
      {...sheetProps}
    >
      <ThemeProvider colorScheme={colorScheme}>{children}</ThemeProvider>
    </BottomSheetModal>
  );
}
