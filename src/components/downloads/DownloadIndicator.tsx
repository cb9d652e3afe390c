import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockFading from 'lucide-react-native/icons/clock-fading';
import Lock from 'lucide-react-native/icons/lock';
import Square from 'lucide-react-native/icons/square';

import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { getProgressFraction, type DownloadStatus } from '@/core/downloads/downloadStatus';
import { sizes } from '@/theme/dimensions';

const STOP_ICON_SIZE = 10;
const ICON_PROPS_BY_KIND = {
  downloadable: { icon: ArrowDown, color: 'accentContent', size: sizes.iconSmall },
  queued: { icon: ClockFading, color: 'contentSecondary', size: sizes.iconBar },
  downloaded: { icon: CircleCheck, color: 'accentContent', size: sizes.iconBar },
  needsRegistration: { icon: Lock, color: 'contentSecondary', size: sizes.iconSmall },
  ineligible: { icon: Ban, color: 'contentSecondary', size: sizes.iconRow },
} as const;

export function DownloadIndicator({
  status,
}: {
  status: Exclude<DownloadStatus, { kind: 'failed' }>;
}) {
  if (status.kind !== 'downloading') return <Icon {...ICON_PROPS_BY_KIND[status.kind]} />;
  return (
    <ProgressRing progress={getProgressFraction(status)} label="Download progress">
      <Icon icon={Square} size={STOP_ICON_SIZE} color="accentContent" filled />
    </ProgressRing>
  );
}
