import type { SheetProps } from '@/components/ui/ModalSheet';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { SelectOption } from '@/components/ui/SelectOption';
import { formatCount } from '@/core/format/formatCount';
import { useServices } from '@/hooks/useServices';
import type { SleepTimer } from '@/stores/playbackStore';

type SleepTimerOption = number | 'endOfTrack' | 'off';

const DURATIONS_IN_MINUTES = [5, 15, 30, 45, 60];
const OPTIONS: SelectOption<SleepTimerOption>[] = [
  { value: 'off', label: 'Off' },
  ...DURATIONS_IN_MINUTES.map((minutes) => ({
    value: minutes,
    label: formatCount(minutes, 'minute'),
  })),
  { value: 'endOfTrack', label: 'End of track' },
];

interface SleepTimerSheetProps extends SheetProps {
  sleepTimer: SleepTimer | undefined;
}

function getSelectedOption(sleepTimer: SleepTimer | undefined): SleepTimerOption {
  if (!sleepTimer) return 'off';
  return sleepTimer.kind === 'minutes' ? sleepTimer.minutes : 'endOfTrack';
}

export function SleepTimerSheet({ sleepTimer, ...sheetProps }: SleepTimerSheetProps) {
  const { playbackController } = useServices();
  return (
    <OptionSheet
      {...sheetProps}
      options={OPTIONS}
      selectedValue={getSelectedOption(sleepTimer)}
      onSelect={(option) => playbackController.setSleepTimer(option === 'off' ? undefined : option)}
    />
  );
}
