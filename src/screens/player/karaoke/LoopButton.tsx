import Repeat from 'lucide-react-native/icons/repeat';
import { useStore } from 'zustand';

import { BarText } from '@/components/player/BarText';
import { useHapticCommand } from '@/components/player/useHapticCommand';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import type { LineLoop } from '@/core/lyrics/lineLoop';
import { useServices } from '@/hooks/useServices';

import { PracticeTile } from './PracticeTile';

const ICON_SIZE = 16;
const WIDTHS = { compact: 60, regular: 90 };
const VALUE_TEXTS: Record<LineLoop['phase'], string> = {
  off: 'Off',
  selectingFirst: 'Set A',
  selectingLast: 'Set B',
  active: 'A–B',
};

export function LoopButton({ compact }: { compact: boolean }) {
  const { karaokeStore, karaokeController } = useServices();
  const phase = useStore(karaokeStore, (state) => state.loop.phase);
  const isOn = phase !== 'off';
  const color = isOn ? 'onAccentSolid' : 'playerContentPrimary';
  const toggleLoop = useHapticCommand(karaokeController.toggleLoop);

  return (
    <PressableScale
      aria-label={`Loop, ${VALUE_TEXTS[phase]}`}
      aria-selected={isOn}
      onPress={toggleLoop}
      style={{ width: compact ? WIDTHS.compact : WIDTHS.regular }}
    >
      <PracticeTile title="Loop" highlighted={isOn}>
        {!compact && <Icon icon={Repeat} size={ICON_SIZE} color={color} />}
        <BarText variant="titleSmall" color={color}>
          {VALUE_TEXTS[phase]}
        </BarText>
      </PracticeTile>
    </PressableScale>
  );
}
