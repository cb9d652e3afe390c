import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { FatalErrorView } from '@/components/FatalErrorView';
import type { AppServices } from '@/createAppServices';
import { useAppColorScheme } from '@/hooks/useAppColorScheme';
import { ServicesContext } from '@/hooks/useServices';
import { RootNavigator } from '@/navigation/RootNavigator';
import { layoutStyles } from '@/theme/layoutStyles';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface AppProps {
  services: AppServices;
  initialNavigationState?: InitialState;
}

function AppContent({ services, initialNavigationState }: AppProps) {
  const [launchStatus, setLaunchStatus] = useState<'pending' | 'ready' | 'failed'>('pending');

  useEffect(() => {
    services.ready.then(
      () => setLaunchStatus('ready'),
      () => setLaunchStatus('failed'),
    );
  }, [services]);

  if (launchStatus === 'pending') return null;
  if (launchStatus === 'ready') return <RootNavigator initialState={initialNavigationState} />;
  return (
    <FatalErrorView
      title="Otodana couldn't start"
      message="Your music and playlists are safe. If this keeps happening, restart your phone."
      onRetry={services.platform.restartApp}
    />
  );
}

export function App({ services, initialNavigationState }: AppProps) {
  const colorScheme = useAppColorScheme(services);
  const AudioPlayerView = services.platform.audioPlayer.View;
  const closePlayer = () => services.playerViewStore.getState().setPlayerView('closed');

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={layoutStyles.fill}>
        {/* Outside the navigator and the error boundary, so that neither can stop the music. */}
        <AudioPlayerView style={styles.audioPlayer} />
        <SafeAreaProvider>
          <ThemeProvider colorScheme={colorScheme}>
            <ErrorBoundary onReset={closePlayer}>
              <AppContent services={services} initialNavigationState={initialNavigationState} />
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  audioPlayer: { position: 'absolute', width: 0, height: 0 },
});
