import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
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

export function App({ services, initialNavigationState }: AppProps) {
  const colorScheme = useAppColorScheme(services.settingsStore);
  const AudioPlayerView = services.platform.audioPlayer.View;
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void services.ready.then(() => setIsReady(true));
  }, [services]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={layoutStyles.fill}>
        {/* Outside the navigator and the error boundary, so that neither can stop the music. */}
        <AudioPlayerView style={styles.audioPlayer} />
        <SafeAreaProvider>
          <ThemeProvider colorScheme={colorScheme}>
            <ErrorBoundary>
              {isReady && <RootNavigator initialState={initialNavigationState} />}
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
