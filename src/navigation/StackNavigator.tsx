import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BottomBarsInsetContext } from '@/components/ui/BottomBarsInsetContext';
import { AlbumScreen } from '@/screens/album/AlbumScreen';
import { ArtistScreen } from '@/screens/artist/ArtistScreen';
import { ArtistNewsScreen } from '@/screens/artistNews/ArtistNewsScreen';
import { BrowseArtistsScreen } from '@/screens/browseArtists/BrowseArtistsScreen';
import { CarryOverScreen } from '@/screens/carryOver/CarryOverScreen';
import { DownloadsScreen } from '@/screens/downloads/DownloadsScreen';
import { EditPlaylistScreen } from '@/screens/editPlaylist/EditPlaylistScreen';
import { LicencesScreen } from '@/screens/licences/LicencesScreen';
import { NewsDetailScreen } from '@/screens/newsDetail/NewsDetailScreen';
import { AutoPlaylistScreen } from '@/screens/playlist/AutoPlaylistScreen';
import { PlaylistScreen } from '@/screens/playlist/PlaylistScreen';
import { PlaylistsScreen } from '@/screens/playlists/PlaylistsScreen';
import { PurchasesScreen } from '@/screens/purchases/PurchasesScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { VideoScreen } from '@/screens/video/VideoScreen';
import { motion } from '@/theme/effects';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useBottomBarsLayout } from './useBottomBarsLayout';

const Stack = createNativeStackNavigator<StackParamList>();

// A native modal presentation would cover the sheets and the snackbar on iOS.
const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

const REDUCED_MOTION_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  animationDuration: motion.durationsMs.reducedMotionFade,
};

function ScreenLayout({ routeName, children }: { routeName: string; children: ReactNode }) {
  const { coveredHeight } = useBottomBarsLayout(routeName);
  return <BottomBarsInsetContext value={coveredHeight}>{children}</BottomBarsInsetContext>;
}

export function StackNavigator() {
  const motionOptions = useReducedMotion() ? REDUCED_MOTION_OPTIONS : undefined;
  const modalOptions = motionOptions ?? MODAL_OPTIONS;

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, ...motionOptions }}
      screenLayout={({ route, children }) => (
        <ScreenLayout routeName={route.name}>{children}</ScreenLayout>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={modalOptions} />
      <Stack.Screen name="Purchases" component={PurchasesScreen} />
      <Stack.Screen name="Downloads" component={DownloadsScreen} />
      <Stack.Screen name="CarryOver" component={CarryOverScreen} />
      <Stack.Screen name="Album" component={AlbumScreen} />
      <Stack.Screen name="Artist" component={ArtistScreen} />
      <Stack.Screen name="Playlists" component={PlaylistsScreen} />
      <Stack.Screen name="Playlist" component={PlaylistScreen} />
      <Stack.Screen name="AutoPlaylist" component={AutoPlaylistScreen} />
      <Stack.Screen name="EditPlaylist" component={EditPlaylistScreen} options={modalOptions} />
      <Stack.Screen name="ArtistNews" component={ArtistNewsScreen} />
      <Stack.Screen name="NewsDetail" component={NewsDetailScreen} />
      <Stack.Screen name="BrowseArtists" component={BrowseArtistsScreen} />
      <Stack.Screen name="Video" component={VideoScreen} options={modalOptions} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
