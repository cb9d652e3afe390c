import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import { useStore } from 'zustand';

import type { LabeledAction } from '@/components/ui/LabeledAction';
import { getCurrentEntry } from '@/core/queue/queue';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { useTrack } from '@/hooks/useTrack';
import type { ColorToken } from '@/theme/colors';

interface PlaybackError {
  icon: LucideIcon;
  iconColor: ColorToken;
  message: string;
  action: LabeledAction;
}

/** Why the current track does not play, and what the user can do about it. */
export function usePlaybackError(): PlaybackError | undefined {
  const { queueStore, playbackStore, playbackController } = useServices();
  const navigation = useAppNavigation();
  const entry = useStore(queueStore, (state) => getCurrentEntry(state.queue));
  const hasFailed = useStore(playbackStore, (state) => state.status === 'failed');
  const availability = useTrack(entry?.trackId)?.availability;

  if (availability === 'locked') {
    const action = { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };
    return { icon: Lock, iconColor: 'playerContentSecondary', message: 'Sign in to play', action };
  }
  if (entry && availability !== 'playable') {
    const action = { label: 'Remove', onPress: () => playbackController.removeEntry(entry.id) };
    return { icon: CircleAlert, iconColor: 'errorContent', message: 'Not on this phone', action };
  }
  if (hasFailed) {
    const action = { label: 'Retry', onPress: playbackController.retry };
    return {
      icon: CircleAlert,
      iconColor: 'errorContent',
      message: "Can't play this track",
      action,
    };
  }
  return undefined;
}
