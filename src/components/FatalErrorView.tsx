import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { ErrorView } from './ui/ErrorView';
import { ThemedStatusBar } from './ui/ThemedStatusBar';

/** Fills the window in place of the navigator. */
export function FatalErrorView(errorProps: ComponentProps<typeof ErrorView>) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.container}>
      <ThemedStatusBar />
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorView {...errorProps} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.screenBackground },
  content: { flexGrow: 1 },
}));
