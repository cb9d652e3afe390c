/** Colors drawn over artwork or a player gradient, which do not follow the color scheme. */
const fixedColors = {
  transparent: 'transparent',
  scrim: '#00000073',
  artworkOutline: '#80808021',
  videoBackground: '#000000',
  playerBackground: '#0B0F0D',
  playerContentPrimary: '#FFFFFF',
  playerContentSecondary: '#FFFFFFC7',
  playerContentInactive: '#FFFFFF8F',
  playerOutline: '#FFFFFF38',
  playerContainer: '#FFFFFF1A',
  hiResIndicator: '#D9A62E',
  recentlyAddedContainer: '#0D7A42',
  mostPlayedContainer: '#A8361C',
  recentlyPlayedContainer: '#27408F',
  recordGroove: '#FFFFFF24',
  recordLabel: '#3BD877',
};

export const lightColors = {
  ...fixedColors,
  screenBackground: '#F3F3EF',
  containerDefault: '#FFFFFF',
  containerLow: '#EBEBE4',
  containerHigh: '#E0E0D6',
  /** The mini player and dragged items. */
  containerElevated: '#FFFFFF',
  /** Dashed borders and the sheet handle. */
  outline: '#BDC0B8',
  outlineVariant: '#E3E3D9',
  contentPrimary: '#161A16',
  contentSecondary: '#5B615A',
  accentContent: '#0B703C',
  accentContainer: '#DCEDE1',
  accentSolid: '#0D7A42',
  onAccentSolid: '#FFFFFF',
  progressIndicator: '#12903F',
  hiResContent: '#755200',
  hiResContainer: '#F6E7BB',
  errorContent: '#B22F2F',
  errorContainer: '#FAE4E1',
  inverseContainer: '#161A16',
  onInverse: '#F1F5F2',
  recordDisc: '#161A16',
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;

export const darkColors: ThemeColors = {
  ...fixedColors,
  screenBackground: '#0B0F0D',
  containerDefault: '#141B17',
  containerLow: '#1E2722',
  containerHigh: '#242F29',
  containerElevated: '#242F29',
  outline: '#4C5852',
  outlineVariant: '#26312C',
  contentPrimary: '#F1F5F2',
  contentSecondary: '#A7B3AE',
  accentContent: '#6FE7AC',
  accentContainer: '#1A3327',
  accentSolid: '#3BD877',
  onAccentSolid: '#062A19',
  progressIndicator: '#3BD877',
  hiResContent: '#F0CD78',
  hiResContainer: '#352C14',
  errorContent: '#FF8A80',
  errorContainer: '#3A1D1B',
  inverseContainer: '#F1F5F2',
  onInverse: '#161A16',
  recordDisc: '#242F29',
};
