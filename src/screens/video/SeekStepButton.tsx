import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';

import { useHapticCommand } from '@/components/player/useHapticCommand';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { useServices } from '@/hooks/useServices';
import { sizes } from '@/theme/dimensions';
import { motion } from '@/theme/effects';
import { layoutStyles } from '@/theme/layoutStyles';

const STEP_SECONDS = 10;
const ICON_SIZE = 38;
const DIRECTIONS = {
  back: { icon: RotateCcw, label: 'Back', offsetMs: -STEP_SECONDS * 1000 },
  forward: { icon: RotateCw, label: 'Forward', offsetMs: STEP_SECONDS * 1000 },
};

export function SeekStepButton({ direction }: { direction: keyof typeof DIRECTIONS }) {
  const { videoController } = useServices();
  const { icon, label, offsetMs } = DIRECTIONS[direction];
  const seekByStep = useHapticCommand(() => videoController.seekBy(offsetMs));

  return (
    <PressableScale
      aria-label={`${label} ${STEP_SECONDS} seconds`}
      pressedScale={motion.scales.pressedRound}
      onPress={seekByStep}
      style={[styles.button, layoutStyles.centerChildren]}
    >
      <Icon icon={icon} size={ICON_SIZE} color="playerContentPrimary" />
      <AppText
        variant="labelSmall"
        color="playerContentPrimary"
        allowFontScaling={false}
        style={styles.seconds}
      >
        {STEP_SECONDS}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
  seconds: { position: 'absolute' },
});
