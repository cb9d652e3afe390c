import Play from 'lucide-react-native/icons/play';

import { Badge } from '@/components/ui/Badge';
import { formatMediaFormat, QUALITY_LABELS } from '@/core/downloads/formatMediaFormat';
import type { MediaFormat } from '@/core/library/track';

interface FormatBadgeProps {
  format: MediaFormat;
  /** `full` adds the bit depth and sample rate of a hi-res file. */
  variant?: 'short' | 'full';
  onPlayer?: boolean;
}

export function FormatBadge({ format, variant = 'short', onPlayer }: FormatBadgeProps) {
  const isHiRes = format.quality === 'hiRes';
  const screenVariant = isHiRes ? 'hiRes' : 'muted';

  return (
    <Badge
      label={variant === 'full' ? formatMediaFormat(format) : QUALITY_LABELS[format.quality]}
      variant={onPlayer ? 'player' : screenVariant}
      color={isHiRes ? 'hiResContent' : undefined}
      icon={format.quality === 'video' ? Play : undefined}
    />
  );
}
