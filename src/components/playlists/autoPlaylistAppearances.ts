import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flame from 'lucide-react-native/icons/flame';
import History from 'lucide-react-native/icons/history';

import { RECENTLY_ADDED_DAY_COUNT, type AutoPlaylistKind } from '@/core/playlists/autoPlaylists';
import type { ColorToken } from '@/theme/colors';

interface AutoPlaylistAppearance {
  title: string;
  description: string;
  emptyMessage: string;
  icon: LucideIcon;
  color: ColorToken;
}

export const AUTO_PLAYLIST_APPEARANCES: Record<AutoPlaylistKind, AutoPlaylistAppearance> = {
  recentlyAdded: {
    title: 'Recently Added',
    description: `New in the last ${RECENTLY_ADDED_DAY_COUNT} days`,
    emptyMessage: 'Songs you download or copy to this phone appear here.',
    icon: CalendarPlus,
    color: 'recentlyAddedContainer',
  },
  mostPlayed: {
    title: 'Most Played',
    description: 'Your top songs',
    emptyMessage: 'The songs you play most often appear here.',
    icon: Flame,
    color: 'mostPlayedContainer',
  },
  recentlyPlayed: {
    title: 'Recently Played',
    description: 'Your listening history',
    emptyMessage: 'Songs appear here once you have listened to them.',
    icon: History,
    color: 'recentlyPlayedContainer',
  },
};
