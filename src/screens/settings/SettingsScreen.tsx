import { useScrollToTop } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useRef } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LargeTopAppBar } from '@/components/ui/LargeTopAppBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePlatform } from '@/hooks/usePlatform';
import { spacing } from '@/theme/dimensions';

import { AccountPreferences } from './AccountPreferences';
import { DisplayPreferences } from './DisplayPreferences';
import { DownloadPreferences } from './DownloadPreferences';
import { PreferenceGroup } from './PreferenceGroup';
import { NavigationRow } from './PreferenceRow';

export function SettingsScreen() {
  const { appVersion } = usePlatform();
  const { navigate } = useAppNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <LargeTopAppBar title="Settings" />
      <ScrollableContent ref={scrollViewRef} contentContainerStyle={styles.content}>
        <AccountPreferences />
        <DownloadPreferences />
        <DisplayPreferences />
        <PreferenceGroup title="About">
          <NavigationRow
            icon={FileText}
            label="Font licence"
            onPress={() => navigate('Licences')}
          />
        </PreferenceGroup>
        <AppText variant="labelMedium" color="contentSecondary" centered style={styles.version}>
          Otodana {appVersion}
        </AppText>
      </ScrollableContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing[4] },
  version: { marginTop: spacing[20] },
});
