import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';

import { useDownloadAction } from '@/components/downloads/useDownloadAction';
import { InlineBanner } from '@/components/ui/InlineBanner';
import { describeDownloadStatus } from '@/core/downloads/describeDownloadStatus';
import { formatBytes } from '@/core/format/formatBytes';
import type { StoreTrack } from '@/core/library/track';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProductDownload } from '@/hooks/useProductDownload';
import { spacing } from '@/theme/dimensions';

/** Explains why a store album, whose primary track is `track`, cannot be played in full. */
export function AlbumDownloadBanner({ track }: { track: StoreTrack }) {
  const navigation = useAppNavigation();
  const download = useProductDownload(track.productId);
  const runDownloadAction = useDownloadAction({ productId: track.productId });

  if (track.availability === 'locked') {
    return (
      <InlineBanner
        icon={Lock}
        message="Sign in to play your purchases"
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        style={styles.banner}
      />
    );
  }
  if (!download) return null;

  const { status, files, totalBytes } = download;
  if (status.kind === 'downloadable' && files.length === 0) {
    return (
      <InlineBanner
        icon={Download}
        message={`Not on this phone · ${formatBytes(totalBytes)}`}
        action={{ label: 'Download', onPress: () => runDownloadAction(status) }}
        style={styles.banner}
      />
    );
  }

  // A banner announces each new message, so the percentage is left to the download control.
  const message = status.kind === 'downloading' ? 'Downloading' : describeDownloadStatus(status);
  if (!message) return null;
  return status.kind === 'failed' ? (
    <InlineBanner kind="error" message={message} style={styles.banner} />
  ) : (
    <InlineBanner icon={Download} message={message} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screenMargin, marginVertical: spacing[4] },
});
