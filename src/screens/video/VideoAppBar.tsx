import Share2 from 'lucide-react-native/icons/share-2';

import { AppBarLayout } from '@/components/ui/AppBarLayout';
import { IconButton } from '@/components/ui/IconButton';
import type { Track } from '@/core/library/track';
import { useServices } from '@/hooks/useServices';

import { CloseVideoButton } from './CloseVideoButton';

export function VideoAppBar({ clip }: { clip: Track | undefined }) {
  const { linkService } = useServices();
  return (
    <AppBarLayout
      leading={<CloseVideoButton />}
      actions={
        clip && (
          <IconButton icon={Share2} label="Share" onPress={() => linkService.shareTrack(clip)} />
        )
      }
    />
  );
}
