/** The numeric keys restrict gaps and paddings to the steps of the spacing scale. */
export const spacing = {
  2: 2,
  4: 4,
  6: 6,
  8: 8,
  10: 10,
  12: 12,
  14: 14,
  16: 16,
  20: 20,
  24: 24,
  32: 32,
  40: 40,
  screenMargin: 20,
  playerMargin: 24,
} as const;

export const radii = {
  /** Badges. */
  extraSmall: 6,
  /** Track covers. */
  small: 8,
  /** Product and carousel covers, icon containers. */
  medium: 10,
  /** Large covers, fields, banners, groups. */
  large: 14,
  /** Tiles, cards, sheets, the mini player. */
  extraLarge: 20,
  full: 999,
} as const;

export type RadiusToken = keyof typeof radii;

export const sizes = {
  touchTarget: 44,
  border: 1,
  borderEmphasized: 1.5,
  iconBar: 22,
  iconRow: 20,
  iconSmall: 18,
  iconInline: 13,
  appBar: 56,
  navigationBar: 56,
  navigationRail: 72,
  miniPlayer: 64,
  textField: 48,
  menuRow: 50,
  settingsRow: 56,
  trackRow: 64,
  trackCover: 48,
  productRow: 76,
  productCover: 60,
  detailCover: 156,
  detailGradient: 320,
  sidebar: 200,
  playerPane: 340,
  dialogWidth: 480,
  contentMaxWidth: 720,
} as const;
