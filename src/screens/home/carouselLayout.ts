export const MAX_CARD_COUNT = 10;
export const COVER_SIZE = 142;
