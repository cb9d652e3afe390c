import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useStore, type StoreApi } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { LOADING_SUBTITLE } from '@/core/menu/tileSubtitles';
import { useServices } from '@/hooks/useServices';
import { MenuTile, type MenuTileProps } from '@/screens/home/menu/MenuTile';
import { selectHasActiveSession } from '@/stores/authStore';
import { selectHasData, type SyncState } from '@/stores/syncState';

const LOCK_ICON_SIZE = 16;

interface MemberTileProps extends MenuTileProps {
  /** The store whose data `subtitle` and `accessory` show. */
  store: StoreApi<SyncState>;
  guestSubtitle: string;
}

function describeMissingData(state: SyncState): string | undefined {
  if (selectHasData(state)) return undefined;
  return state.refreshError ? "Can't reach the store" : LOADING_SUBTITLE;
}

/** The tile of a feature that needs a sign-in. */
export function MemberTile({ store, guestSubtitle, subtitle, ...tileProps }: MemberTileProps) {
  const hasActiveSession = useStore(useServices().authStore, selectHasActiveSession);
  const missingDataSubtitle = useStore(store, describeMissingData);

  if (hasActiveSession)
    return <MenuTile {...tileProps} subtitle={missingDataSubtitle ?? subtitle} />;
  return (
    <MenuTile
      {...tileProps}
      subtitle={guestSubtitle}
      accessory={<Icon icon={LockKeyhole} size={LOCK_ICON_SIZE} color="contentSecondary" />}
    />
  );
}
