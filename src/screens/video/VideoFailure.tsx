import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useStore } from 'zustand';

import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { StatusView } from '@/components/ui/StatusView';
import type { Track } from '@/core/library/track';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { selectNeedsReplacement } from '@/stores/transferStore';

import { VideoAppBar } from './VideoAppBar';

export function VideoFailure({ clip }: { clip: Track | undefined }) {
  const navigation = useNavigation<ScreenProps<'Video'>['navigation']>();
  const { transferStore, videoController } = useServices();
  const needsReplacement = useStore(
    transferStore,
    (state) =>
      clip?.source === 'store' &&
      selectNeedsReplacement(state, { productId: clip.productId, trackId: clip.id }),
  );
  const recoveryProps =
    clip?.availability === 'playable' && !needsReplacement
      ? {
          message: 'Your download is still on this phone.',
          action: { label: 'Retry', icon: RotateCw, onPress: videoController.play },
        }
      : {
          message: 'Download it again to watch it.',
          action: { label: 'Go to Purchases', onPress: () => navigation.popTo('Purchases') },
        };

  return (
    <>
      <VideoAppBar clip={clip} />
      <ScrollableContent>
        <StatusView kind="error" icon={VideoOff} title="Can't play this video" {...recoveryProps} />
      </ScrollableContent>
    </>
  );
}
