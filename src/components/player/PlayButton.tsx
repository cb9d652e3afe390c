import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { IconButton } from '@/components/ui/IconButton';

export const PLAY_BUTTON_SIZES = { small: 36, medium: 56, large: 66 };

const ICON_SIZE_RATIO = 0.43;

export interface PlayButtonAppearance {
  /** The diameter. */
  size?: number;
  variant?: 'playerSolid' | 'filled';
}

interface PlayButtonProps extends PlayButtonAppearance {
  isPlaying: boolean;
  /** Shows a spinner. The button stays pressable. */
  isBuffering?: boolean;
  onPress: () => void;
}

export function PlayButton({
  isPlaying,
  isBuffering,
  onPress,
  size = PLAY_BUTTON_SIZES.large,
  variant = 'playerSolid',
}: PlayButtonProps) {
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? 'Pause' : 'Play'}
      variant={variant}
      size={size}
      iconSize={Math.round(size * ICON_SIZE_RATIO)}
      iconFilled
      busy={isBuffering}
      onPress={() => onPress()}
    />
  );
}
