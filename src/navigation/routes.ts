import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: { isEditing?: boolean } | undefined;
  Search: undefined;
  Library: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** With `followArtistId`, that artist is followed once the member has signed in. */
  SignIn: { followArtistId: string } | undefined;
  Purchases: undefined;
  Downloads: undefined;
  CarryOver: undefined;
  Album: { albumId: string };
  /** `artistId` is the store's id, which an artist known only from device tracks lacks. */
  Artist: { artistName: string; artistId?: string };
  Playlists: undefined;
  Playlist: { playlistId: string };
  AutoPlaylist: { kind: 'recentlyAdded' | 'mostPlayed' | 'recentlyPlayed' };
  EditPlaylist: { playlistId: string };
  ArtistNews: undefined;
  NewsDetail: { newsId: string };
  BrowseArtists: undefined;
  Video: { trackId: string };
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
