import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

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
import { PlaylistScreen } from '@/screens/playlist/PlaylistScreen';
import { AutoPlaylistScreen } from '@/screens/playlist/AutoPlaylistScreen';
import { PlaylistsScreen } from '@/screens/playlists/PlaylistsScreen';
import { PurchasesScreen } from '@/screens/purchases/PurchasesScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { VideoScreen } from '@/screens/video/VideoScreen';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useBottomBarsLayout } from './useBottomBarsLayout';

const Stack = createNativeStackNavigator<StackParamList>();

// A native modal presentation would cover the sheets and the snackbar on iOS.
const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

function ScreenLayout({ routeName, children }: { routeName: string; children: ReactNode }) {
  const { coveredHeight } = useBottomBarsLayout(routeName);
  return <BottomBarsInsetContext value={coveredHeight}>{children}</BottomBarsInsetContext>;
}

export function StackNavigator() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenLayout routeName={route.name}>{children}</ScreenLayout>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="Purchases" component={PurchasesScreen} />
      <Stack.Screen name="Downloads" component={DownloadsScreen} />
      <Stack.Screen name="CarryOver" component={CarryOverScreen} />
      <Stack.Screen name="Album" component={AlbumScreen} />
      <Stack.Screen name="Artist" component={ArtistScreen} />
      <Stack.Screen name="Playlists" component={PlaylistsScreen} />
      <Stack.Screen name="Playlist" component={PlaylistScreen} />
      <Stack.Screen name="AutoPlaylist" component={AutoPlaylistScreen} />
      <Stack.Screen name="EditPlaylist" component={EditPlaylistScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="ArtistNews" component={ArtistNewsScreen} />
      <Stack.Screen name="NewsDetail" component={NewsDetailScreen} />
      <Stack.Screen name="BrowseArtists" component={BrowseArtistsScreen} />
      <Stack.Screen name="Video" component={VideoScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
