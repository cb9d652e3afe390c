import { createContext } from 'react';

/** False inside a screen that stays mounted below another screen or the full-screen player. */
export const ScreenVisibilityContext = createContext(true);
