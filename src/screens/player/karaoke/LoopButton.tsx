import Repeat from 'lucide-react-native/icons/repeat';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import type { LineLoop } from '@/core/lyrics/lineLoop';
import { useServices } from '@/hooks/useServices';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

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
  const { karaokeStore, karaokeController, platform } = useServices();
  const phase = useStore(karaokeStore, (state) => state.loop.phase);
  const isOn = phase !== 'off';
  const color = isOn ? 'onAccentSolid' : 'playerContentPrimary';

  function toggleLoop() {
    platform.haptics.trigger('light');
    karaokeController.toggleLoop();
  }

  return (
    <PressableScale
      aria-label={`Loop, ${VALUE_TEXTS[phase]}`}
      aria-selected={isOn}
      onPress={toggleLoop}
      style={{ width: compact ? WIDTHS.compact : WIDTHS.regular }}
    >
      <PracticeTile title="Loop" highlighted={isOn}>
        {!compact && <Icon icon={Repeat} size={ICON_SIZE} color={color} />}
        <AppText variant="titleSmall" color={color} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {VALUE_TEXTS[phase]}
        </AppText>
      </PracticeTile>
    </PressableScale>
  );
}
