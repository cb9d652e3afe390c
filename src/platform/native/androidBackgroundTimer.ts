import type { BackgroundTimer } from '@/platform/backgroundTimer';

import { deviceMediaModule } from './deviceMediaModule';

export const androidBackgroundTimer: BackgroundTimer = {
  waitFor: (durationMs) => deviceMediaModule.waitWithWakeLock(durationMs),
};
