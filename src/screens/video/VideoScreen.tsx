import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useServices';
import { useTrack } from '@/hooks/useTrack';
import type { ScreenProps } from '@/navigation/routes';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { VideoFailure } from './VideoFailure';
import { VideoPlayback } from './VideoPlayback';

export function VideoScreen({ route, navigation }: ScreenProps<'Video'>) {
  const { trackId } = route.params;
  const { videoStore, videoController } = useServices();
  const clip = useTrack(trackId);
  const hasFailed = useStore(videoStore, (state) => state.status === 'failed');

  useEffect(() => {
    videoController.openClip(trackId);
    return videoController.closeClip;
  }, [videoController, trackId]);

  // The sign-in screen opens above this one when a token refresh is refused.
  useEffect(
    () => navigation.addListener('blur', videoController.pause),
    [navigation, videoController],
  );

  return (
    <ThemeProvider colorScheme="dark">
      <Screen backgroundColor="videoBackground">
        {clip && !hasFailed ? <VideoPlayback clip={clip} /> : <VideoFailure clip={clip} />}
      </Screen>
    </ThemeProvider>
  );
}
