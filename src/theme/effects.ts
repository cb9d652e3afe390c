/** Values of the `boxShadow` style. */
export const shadows = {
  elevationMiniPlayer: '0 6px 24px #10161429',
  elevationCover: '0 8px 20px #00000033',
  elevationDrag: '0 12px 28px #10161438',
  elevationPlayer: '0 12px 48px #00000059',
} as const;

export const motion = {
  durationsMs: {
    press: 120,
    reorder: 120,
    reducedMotionFade: 120,
    snackbar: 180,
    lyricHighlight: 180,
    seek: 200,
    sheetClose: 200,
    playerClose: 250,
    coverCrossFade: 300,
    longPress: 350,
    playerOpen: 360,
    skeletonPulse: 900,
  },
  springs: {
    // Reanimated's default mass is 4, with which these springs would oscillate.
    sheet: { stiffness: 320, damping: 32, mass: 1 },
    player: { stiffness: 340, damping: 30, mass: 1 },
  },
  scales: { pressed: 0.97, pressedRound: 0.94, dragged: 1.04 },
} as const;
