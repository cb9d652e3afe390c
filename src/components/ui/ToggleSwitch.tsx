import { usePlatform } from '@/hooks/usePlatform';

import { getTouchTargetStyle } from './getTouchTargetStyle';
import { PressableScale } from './PressableScale';
import { SWITCH_SIZE, SwitchIndicator } from './SwitchIndicator';

interface ToggleSwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function ToggleSwitch({ label, value, onValueChange }: ToggleSwitchProps) {
  const { haptics } = usePlatform();

  function toggleValue() {
    haptics.trigger('light');
    onValueChange(!value);
  }

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={toggleValue}
      style={getTouchTargetStyle(SWITCH_SIZE)}
    >
      <SwitchIndicator value={value} />
    </PressableScale>
  );
}
