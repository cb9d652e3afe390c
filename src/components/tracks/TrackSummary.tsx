import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { getTrackTitle } from '@/components/player/getTrackTitle';
import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import type { Track } from '@/core/library/track';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { HighlightedText } from './HighlightedText';
import { SourceLine } from './SourceLine';

interface TrackSummaryProps {
  /** Undefined for a playlist or queue entry whose track the library no longer knows. */
  track: Track | undefined;
  /** A search query, whose words are shown in the accent color. */
  highlight?: string;
  isCurrent?: boolean;
}

/** A track's cover, title and source line. It fills a row and handles no presses. */
export function TrackSummary({ track, highlight, isCurrent = false }: TrackSummaryProps) {
  const isPlayable = track?.availability === 'playable';
  const titleColor = isPlayable ? 'contentPrimary' : 'contentSecondary';

  return (
    <View style={layoutStyles.summaryRow}>
      <Artwork uri={track?.thumbnailUri} size={sizes.trackCover} dimmed={!isPlayable} />
      <View style={styles.texts}>
        <HighlightedText
          text={getTrackTitle(track)}
          highlight={highlight}
          variant="titleSmall"
          color={isCurrent ? 'accentContent' : titleColor}
        />
        {track ? (
          <SourceLine track={track} text={track.artistName} highlight={highlight} />
        ) : (
          <AppText variant="bodySmall" color="contentSecondary" numberOfLines={1}>
            Not on this phone
          </AppText>
        )}
      </View>
      {track?.availability === 'locked' && (
        <Icon icon={Lock} size={sizes.iconSmall} color="contentSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing[2] },
});
