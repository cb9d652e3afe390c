import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { sizes, spacing } from '@/theme/dimensions';
import { useWindowLayout } from '@/theme/useWindowLayout';

import type { ListPlaybackProps } from './PlayAllButton';
import { PlayAllRow } from './PlayAllRow';

const MAX_TITLE_LINE_COUNT = 4;

interface CollectionHeaderProps extends ListPlaybackProps {
  /** An `Artwork` or `ArtworkMosaic` with `size="fill"`. */
  artwork: ReactNode;
  title: string;
  /** The lines under the title. */
  children?: ReactNode;
  /** Follows the Shuffle button. */
  extraAction?: ReactNode;
}

export function CollectionHeader({
  artwork,
  title,
  children,
  canPlay,
  onPlay,
  extraAction,
}: CollectionHeaderProps) {
  const { hasLargeText } = useWindowLayout();

  return (
    <View style={styles.header}>
      <View style={[styles.summary, !hasLargeText && styles.summaryRow]}>
        <View style={styles.artwork}>{artwork}</View>
        <View style={styles.texts}>
          <AppText role="heading" variant="headlineSmall" numberOfLines={MAX_TITLE_LINE_COUNT}>
            {title}
          </AppText>
          {children}
        </View>
      </View>
      <PlayAllRow canPlay={canPlay} onPlay={onPlay}>
        <RoundedButton
          label="Shuffle"
          icon={Shuffle}
          variant="outlined"
          disabled={!canPlay}
          onPress={() => onPlay({ shuffle: true })}
          style={styles.button}
        />
        {extraAction}
      </PlayAllRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing[20],
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing[4],
    paddingBottom: spacing[12],
  },
  summary: { gap: spacing[16] },
  summaryRow: { flexDirection: 'row', alignItems: 'flex-end' },
  artwork: { width: sizes.detailCover, maxWidth: '45%' },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing[4] },

  button: { flexGrow: 1 },
});
