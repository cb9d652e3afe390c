import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { RoundedButton } from '@/components/ui/RoundedButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { selectIsFollowed } from '@/stores/artistsStore';
import { selectHasActiveSession } from '@/stores/authStore';

interface FollowButtonProps {
  artistId: string;
  /** Tells the buttons of a list apart for screen readers. */
  artistName?: string;
  size?: 'small' | 'medium';
  style?: StyleProp<ViewStyle>;
}

export function FollowButton({ artistId, artistName, size, style }: FollowButtonProps) {
  const { artistsService, artistsStore, authStore, platform } = useServices();
  const navigation = useAppNavigation();
  const isFollowed = useStore(artistsStore, (state) => selectIsFollowed(state, artistId));
  const label = isFollowed ? 'Following' : 'Follow';

  function toggleFollow() {
    if (selectHasActiveSession(authStore.getState())) {
      platform.haptics.trigger('light');
      void artistsService.setFollowed(artistId, !isFollowed);
    } else {
      navigation.navigate('SignIn', isFollowed ? undefined : { followArtistId: artistId });
    }
  }

  return (
    <RoundedButton
      label={label}
      aria-label={artistName && `${label} ${artistName}`}
      variant={isFollowed ? 'tonal' : 'outlined'}
      icon={isFollowed ? Check : Plus}
      size={size}
      onPress={toggleFollow}
      style={style}
    />
  );
}
