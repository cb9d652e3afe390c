export const SORT_ORDERS = ['title', 'artist', 'dateAdded'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];
