import { format } from 'date-fns/format';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Avatar } from '@/components/ui/Avatar';
import { getTouchTargetStyle } from '@/components/ui/getTouchTargetStyle';
import { IconButton } from '@/components/ui/IconButton';
import { LargeTopAppBar } from '@/components/ui/LargeTopAppBar';
import { PressableScale } from '@/components/ui/PressableScale';
import { getGreeting } from '@/core/menu/getGreeting';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useServices } from '@/hooks/useServices';
import { motion } from '@/theme/effects';

import { useMenuEditMode } from './menu/useMenuEditMode';

const AVATAR_SIZE = 40;

function AccountButton() {
  const navigation = useAppNavigation();
  const account = useStore(useServices().authStore, (state) => state.member?.account);

  function openAccount() {
    if (account) navigation.navigate('Tabs', { screen: 'Settings' });
    else navigation.navigate('SignIn');
  }

  return (
    <PressableScale
      aria-label={account ? `Account, ${account.displayName}` : 'Account'}
      pressedScale={motion.scales.pressedRound}
      onPress={openAccount}
      style={styles.accountButton}
    >
      <Avatar name={account?.displayName} size={AVATAR_SIZE} />
    </PressableScale>
  );
}

export function HomeAppBar({ isFirstRun }: { isFirstRun: boolean }) {
  const currentHour = useCurrentHour();
  const { setIsEditing } = useMenuEditMode();

  return (
    <LargeTopAppBar
      title={isFirstRun ? 'Welcome' : getGreeting(currentHour)}
      caption={format(currentHour, 'EEEE, d MMMM')}
      actions={
        <>
          <IconButton
            icon={LayoutGrid}
            label="Edit menu"
            variant="outlined"
            onPress={() => setIsEditing(true)}
          />
          <AccountButton />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  accountButton: getTouchTargetStyle({ width: AVATAR_SIZE, height: AVATAR_SIZE }),
});
