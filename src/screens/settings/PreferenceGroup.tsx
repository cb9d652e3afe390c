import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/theme/dimensions';

export function PreferenceGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <>
      {title ? <SectionHeader title={title} variant="overline" style={styles.title} /> : null}
      <Card variant="group" style={styles.group}>
        {children}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing[24], paddingTop: spacing[16], paddingBottom: spacing[8] },
  group: { marginHorizontal: spacing.screenMargin },
});
