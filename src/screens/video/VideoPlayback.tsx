import { StyleSheet, View } from 'react-native';

import type { Track } from '@/core/library/track';

import { FullScreenControls } from './FullScreenControls';
import { InlineControls } from './InlineControls';
import { useFullScreenMode } from './useFullScreenMode';
import { VideoAppBar } from './VideoAppBar';
import { VideoHeading } from './VideoHeading';
import { VideoPicture } from './VideoPicture';

/** Both layouts share one `VideoPicture`, because a remounted player would load the clip again. */
export function VideoPlayback({ clip }: { clip: Track }) {
  const { isFullScreen, toggleFullScreen } = useFullScreenMode();
  const Controls = isFullScreen ? FullScreenControls : InlineControls;

  return (
    <>
      {!isFullScreen && <VideoAppBar clip={clip} />}
      <View style={styles.content}>
        <VideoPicture artworkUri={clip.artworkUri} isFullScreen={isFullScreen} />
        <Controls
          heading={
            <VideoHeading
              clip={clip}
              isFullScreen={isFullScreen}
              onToggleFullScreen={toggleFullScreen}
            />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
});
