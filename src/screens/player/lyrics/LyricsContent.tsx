import FilePlus from 'lucide-react-native/icons/file-plus';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ErrorView } from '@/components/ui/ErrorView';
import { StatusView } from '@/components/ui/StatusView';
import { useServices } from '@/hooks/useServices';

import { LyricsSkeleton } from './LyricsSkeleton';
import type { LyricTextFormat } from './LyricText';
import { SyncedLineList } from './SyncedLineList';
import { UnsyncedLineList } from './UnsyncedLineList';

interface LyricsContentProps extends Omit<ComponentProps<typeof SyncedLineList>, 'lines'> {
  format: LyricTextFormat;
}

/** The current track's lyrics in every state, for the lyrics view and for karaoke mode. */
export function LyricsContent({ format, ...syncedListProps }: LyricsContentProps) {
  const { lyricsStore, lyricsService } = useServices();
  const trackId = useStore(lyricsStore, (state) => state.trackId);
  const status = useStore(lyricsStore, (state) => state.status);
  const failureText = useStore(lyricsStore, (state) => state.failureText);
  const { isSynced, lines } = useStore(lyricsStore, (state) => state.timeline);

  if (status === 'loading') return <LyricsSkeleton centered={format.isKaraoke} />;
  if (isSynced) return <SyncedLineList key={trackId} {...syncedListProps} lines={lines} />;
  if (lines.length > 0) return <UnsyncedLineList key={trackId} lines={lines} format={format} />;

  return (
    <ScrollView contentContainerStyle={styles.statusContent}>
      {status === 'failed' ? (
        <ErrorView
          title="Couldn't load the lyrics"
          message={`${failureText}.`}
          onRetry={lyricsService.retryFailedLoad}
        />
      ) : (
        <StatusView
          icon={MicVocal}
          title="No lyrics for this track"
          message="Add an .lrc or text file to sing along."
          action={{
            label: 'Add lyrics file',
            icon: FilePlus,
            onPress: lyricsService.addLyricsFile,
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  statusContent: { flexGrow: 1 },
});
