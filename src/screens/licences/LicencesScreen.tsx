import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TopAppBar } from '@/components/ui/TopAppBar';
import { spacing } from '@/theme/dimensions';

import licenceParagraphs from './figtreeLicence.json';

export function LicencesScreen() {
  return (
    <Screen>
      <TopAppBar title="Font licence" />
      <ScrollableContent>
        <SectionHeader title="Figtree" subtitle="SIL Open Font License 1.1" />
        <Card style={styles.card}>
          {licenceParagraphs.map((paragraph) => (
            <AppText key={paragraph} variant="bodySmall" color="contentSecondary" selectable>
              {paragraph}
            </AppText>
          ))}
        </Card>
      </ScrollableContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing[12], marginHorizontal: spacing.screenMargin },
});
