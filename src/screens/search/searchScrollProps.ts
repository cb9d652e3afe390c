import type { ScrollViewProps } from 'react-native';

/** Keeps the content under the search field usable while the keyboard is open. */
export const SEARCH_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} satisfies ScrollViewProps;
