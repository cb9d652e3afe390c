import Play from 'lucide-react-native/icons/play';
import type { ComponentProps } from 'react';

import { RoundedButton } from '@/components/ui/RoundedButton';

export interface ListPlaybackProps {
  canPlay: boolean;
  onPlay: (options: { shuffle: boolean }) => void;
}

type AppearanceProps = Pick<ComponentProps<typeof RoundedButton>, 'variant' | 'size' | 'style'>;

export function PlayAllButton({
  canPlay,
  onPlay,
  ...buttonProps
}: ListPlaybackProps & AppearanceProps) {
  return (
    <RoundedButton
      {...buttonProps}
      label="Play all"
      icon={Play}
      iconFilled
      disabled={!canPlay}
      onPress={() => onPlay({ shuffle: false })}
    />
  );
}
