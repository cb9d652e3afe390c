import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ArtworkImage } from '@/components/ui/ArtworkImage';
import { useServices } from '@/hooks/useServices';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

const ASPECT_RATIO = 16 / 9;

interface VideoPictureProps {
  artworkUri: string | undefined;
  isFullScreen: boolean;
}

export function VideoPicture({ artworkUri, isFullScreen }: VideoPictureProps) {
  const { videoStore, platform } = useServices();
  const { width } = useWindowLayout();
  const isLoading = useStore(videoStore, ({ status }) => status === 'idle' || status === 'loading');
  const PlayerView = platform.videoPlayer.View;

  return (
    <View
      // Flattened, the player could be reinserted when the layout changes, which releases it on iOS.
      collapsable={false}
      style={isFullScreen ? layoutStyles.fill : [styles.inline, { height: width / ASPECT_RATIO }]}
    >
      <PlayerView style={StyleSheet.absoluteFill} />
      {isLoading && (
        <View style={StyleSheet.absoluteFill}>
          <ArtworkImage uri={artworkUri} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a short screen, the picture yields its height to the controls.
  inline: { flexShrink: 1 },
});
