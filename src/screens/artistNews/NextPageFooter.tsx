import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { InlineBanner } from '@/components/ui/InlineBanner';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';

/** Scrolling to the end loads the next page; the button also serves screen readers. */
export function NextPageFooter() {
  const { newsService, newsStore } = useServices();
  const hasNextPage = useStore(newsStore, (state) => state.nextCursor !== null);
  const status = useStore(newsStore, (state) => state.nextPageStatus);
  if (!hasNextPage) return null;

  return (
    <View style={styles.footer}>
      {status === 'failed' ? (
        <InlineBanner
          kind="error"
          message="Couldn't load older news"
          action={{ label: 'Retry', onPress: newsService.loadNextPage }}
        />
      ) : (
        <RoundedButton
          label="Older news"
          variant="text"
          busy={status === 'loading'}
          onPress={newsService.loadNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing[12] },
});
