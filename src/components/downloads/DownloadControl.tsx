import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { useControlColors } from '@/components/ui/controlColors';
import { getTouchTargetStyle } from '@/components/ui/getTouchTargetStyle';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { RoundedButton } from '@/components/ui/RoundedButton';
import type { DownloadStatus } from '@/core/downloads/downloadStatus';
import { radii, sizes } from '@/theme/dimensions';
import { motion } from '@/theme/effects';
import { layoutStyles } from '@/theme/layoutStyles';

import { DownloadIndicator } from './DownloadIndicator';

const ROW_CONTROL_SIZE = 32;

interface DownloadControlProps {
  title: string;
  status: DownloadStatus;
  /** From `sizes.touchTarget`, the control is a circle that matches the buttons of a header. */
  size?: number;
  onPress: () => void;
}

function getLabel(title: string, { kind }: DownloadStatus): string {
  return {
    downloadable: `Download ${title}`,
    queued: `Cancel download of ${title}`,
    downloading: `Cancel download of ${title}`,
    downloaded: `${title} downloaded`,
    failed: `Retry ${title}`,
    needsRegistration: `Register this phone to download ${title}`,
    ineligible: `${title} can't be downloaded`,
  }[kind];
}

export function DownloadControl({
  title,
  status,
  size = ROW_CONTROL_SIZE,
  onPress,
}: DownloadControlProps) {
  const isLarge = size >= sizes.touchTarget;
  const rowVariant = status.kind === 'downloadable' ? 'tonal' : 'plain';
  const { containerStyle } = useControlColors(isLarge ? 'outlined' : rowVariant);
  const label = getLabel(title, status);
  const circle = { width: size, height: size, borderRadius: radii.full };

  if (status.kind === 'failed') {
    const retryProps = { icon: RotateCw, variant: 'destructive', onPress } as const;
    return isLarge ? (
      <IconButton {...retryProps} label={label} size={size} />
    ) : (
      <RoundedButton {...retryProps} label="Retry" aria-label={label} size="small" />
    );
  }
  return (
    <PressableScale
      aria-label={label}
      pressedScale={motion.scales.pressedRound}
      onPress={onPress}
      style={getTouchTargetStyle(circle)}
    >
      <View style={[layoutStyles.centerChildren, circle, containerStyle]}>
        <DownloadIndicator status={status} />
      </View>
    </PressableScale>
  );
}
