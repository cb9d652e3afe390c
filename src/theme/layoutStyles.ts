import { StyleSheet } from 'react-native';

import { sizes } from './dimensions';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  centerChildren: { alignItems: 'center', justifyContent: 'center' },
  /** Centers content and limits its width on tablets. */
  contentColumn: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
});
