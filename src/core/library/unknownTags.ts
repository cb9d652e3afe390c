export const UNKNOWN_TITLE = 'Unknown title';
export const UNKNOWN_ARTIST_NAME = 'Unknown artist';
export const UNKNOWN_ALBUM_TITLE = 'Unknown album';
