import { StyleSheet } from 'react-native';

import { sizes, spacing } from './dimensions';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /**
   * Fills its line of a `flexWrap` row. It has no `flexShrink`, because Yoga ignores the basis of
   * a row's only child that both grows and shrinks, so that nothing would wrap.
   */
  fillLine: { flexGrow: 1, maxWidth: '100%' },
  centerChildren: { alignItems: 'center', justifyContent: 'center' },
  /** Artwork beside texts. It fills a row, and keeps its own height in a column. */
  summaryRow: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
  },
  /** Centers content and limits its width on tablets. */
  contentColumn: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
});
