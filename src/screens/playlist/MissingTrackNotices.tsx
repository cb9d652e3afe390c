import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { InlineBanner } from '@/components/ui/InlineBanner';
import { findMissingTracks } from '@/core/playlists/findMissingTracks';
import type { PlaylistEntry } from '@/core/playlists/playlist';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';

import { DownloadMissingTracks } from './DownloadMissingTracks';

/** Offers each action that would make unavailable entries playable again. */
export function MissingTrackNotices({ entries }: { entries: readonly PlaylistEntry[] }) {
  const { authStore, libraryService, libraryStore } = useServices();
  const navigation = useAppNavigation();
  const isGuest = useStore(authStore, (state) => state.member === undefined);
  const hasMusicAccess = useStore(libraryStore, (state) => state.musicPermission === 'granted');
  const tracksById = useStore(libraryStore, (state) => state.tracksById);
  const { sources, notDownloadedTracks } = useMemo(
    () => findMissingTracks(entries, tracksById),
    [entries, tracksById],
  );
  if (sources.size === 0) return null;

  return (
    <View style={styles.notices}>
      <DownloadMissingTracks tracks={notDownloadedTracks} />
      {sources.has('store') && isGuest && (
        <InlineBanner
          icon={Lock}
          message="Sign in to play your purchases"
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      {sources.has('device') && !hasMusicAccess && (
        <InlineBanner
          icon={Smartphone}
          message="Allow music access to play the tracks on this phone"
          action={{ label: 'Allow', onPress: libraryService.requestMusicAccess }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing[8], paddingHorizontal: spacing.screenMargin, paddingBottom: spacing[8] },
});
