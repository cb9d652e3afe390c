import { useEffect, type ReactNode } from 'react';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackHandler } from '@/components/ui/useAndroidBackHandler';
import { layoutStyles } from '@/theme/layoutStyles';

import { DragOffsetContext } from './DragToCloseArea';
import { usePlayerTransition } from './usePlayerTransition';

interface PlayerModalProps {
  isOpen: boolean;
  /** Called for Android's Back and VoiceOver's escape gesture. */
  onBack: () => void;
  /** Called when the closing animation has ended. */
  onClosed: () => void;
  background: ReactNode;
  children: ReactNode;
}

/** Sets the status bar style, handles Back and dismisses the keyboard. */
function SystemUiOverrides({ onBack }: Pick<PlayerModalProps, 'onBack'>) {
  useAndroidBackHandler(onBack);
  useEffect(() => Keyboard.dismiss(), []);
  return <StatusBar animated barStyle="light-content" />;
}

/** Covers the window and applies the side insets. It slides in on mount. */
export function PlayerModal({ isOpen, onBack, onClosed, background, children }: PlayerModalProps) {
  const { left: marginLeft, right: marginRight } = useSafeAreaInsets();
  const { dragOffset, transitionStyle } = usePlayerTransition(isOpen, onClosed);

  return (
    <Animated.View
      role="dialog"
      aria-label="Now Playing"
      aria-hidden={!isOpen}
      onAccessibilityEscape={onBack}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing, transitionStyle]}
    >
      {isOpen && <SystemUiOverrides onBack={onBack} />}
      {background}
      <DragOffsetContext value={dragOffset}>
        <View style={[layoutStyles.fill, { marginLeft, marginRight }]}>{children}</View>
      </DragOffsetContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
});
