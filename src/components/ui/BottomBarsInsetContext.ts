import { createContext } from 'react';

/** The height at the bottom of a screen that the mini player, bars and safe area cover. */
export const BottomBarsInsetContext = createContext(0);
