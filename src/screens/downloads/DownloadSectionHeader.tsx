import { StyleSheet, View } from 'react-native';

import { InlineAction } from '@/components/ui/InlineAction';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';

import type { DownloadSection } from './useDownloadRows';

export function DownloadSectionHeader({ section }: { section: DownloadSection }) {
  const { downloadService } = useServices();

  switch (section) {
    case 'inProgress':
      return (
        <SectionHeader
          title="In progress"
          action={{ label: 'Cancel all', onPress: downloadService.cancelPendingTransfers }}
        />
      );
    case 'failed':
      return (
        <View style={styles.row}>
          <SectionHeader
            title="Failed"
            action={{ label: 'Clear', onPress: downloadService.clearFailedTransfers }}
            style={styles.header}
          />
          <InlineAction label="Retry all" onPress={() => downloadService.retryTransfers({})} />
        </View>
      );
    case 'downloaded':
      return <SectionHeader title="On this phone" />;
  }
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing[10],
    paddingRight: spacing.screenMargin,
  },
  header: { flex: 1, paddingTop: spacing[10] },
});
