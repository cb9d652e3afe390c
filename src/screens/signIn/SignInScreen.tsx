import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { selectHasActiveSession } from '@/stores/authStore';

function getHeadline(isSessionExpired: boolean, followArtistId: string | undefined): string {
  if (followArtistId) return 'Sign in to follow artists';
  return isSessionExpired ? 'Sign in again to reach the store' : 'Sign in to play your purchases';
}

/** Returns to the screen that opened it as soon as the member has signed in. */
export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { authStore, artistsService } = useServices();
  const hasActiveSession = useStore(authStore, selectHasActiveSession);
  const isSessionExpired = useStore(authStore, (state) => state.member?.isSessionExpired ?? false);
  const followArtistId = route.params?.followArtistId;

  useEffect(() => {
    if (!hasActiveSession) return;
    if (followArtistId) void artistsService.setFollowed(followArtistId, true);
    navigation.goBack();
  }, [hasActiveSession, followArtistId, artistsService, navigation]);

  return (
    <Screen>
      <TopAppBar
        title="Account"
        leading={<IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />}
      />
      <SignInPrompt headline={getHeadline(isSessionExpired, followArtistId)} />
    </Screen>
  );
}
