import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/theme/useTheme';

import { AppLayout, type ActiveRoute } from './AppLayout';
import type { StackParamList } from './routes';
import { StackNavigator } from './StackNavigator';
import { findTab } from './tabs';

function useNavigationTheme() {
  const { colors, colorScheme } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.screenBackground } };
  }, [colors, colorScheme]);
}

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const { authStore, playerViewStore } = useServices();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const navigationTheme = useNavigationTheme();
  const [activeRoute, setActiveRoute] = useState<ActiveRoute>({
    stackRouteName: 'Tabs',
    tabName: 'Home',
  });

  useEffect(
    () =>
      authStore.subscribe(({ member }, previousState) => {
        if (member?.isSessionExpired && !previousState.member?.isSessionExpired) {
          navigationRef.navigate('SignIn');
        }
      }),
    [authStore, navigationRef],
  );

  function updateActiveRoute() {
    const routeName = navigationRef.getCurrentRoute()?.name ?? 'Tabs';
    const tab = findTab(routeName);
    setActiveRoute(({ tabName }) =>
      tab ? { stackRouteName: 'Tabs', tabName: tab.name } : { stackRouteName: routeName, tabName },
    );
  }

  function handleStateChange() {
    updateActiveRoute();
    playerViewStore.getState().setPlayerView('closed');
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      onReady={updateActiveRoute}
      onStateChange={handleStateChange}
    >
      <AppLayout {...activeRoute}>
        <StackNavigator />
      </AppLayout>
    </NavigationContainer>
  );
}
