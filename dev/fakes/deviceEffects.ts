import type { HapticEffect } from '@/platform/haptics';
import type { PlatformAdapters } from '@/platform/platformAdapters';

interface DeviceEffects {
  hapticEffects: HapticEffect[];
  announcements: string[];
  isScreenKeptAwake: boolean;
}

/** Effects that a browser cannot show. They are recorded for the end-to-end tests. */
export const deviceEffects: DeviceEffects = {
  hapticEffects: [],
  announcements: [],
  isScreenKeptAwake: false,
};

export const deviceEffectAdapters = {
  haptics: { trigger: (effect) => deviceEffects.hapticEffects.push(effect) },
  announceToScreenReader: (message) => deviceEffects.announcements.push(message),
  async setKeepScreenAwake(isEnabled) {
    deviceEffects.isScreenKeptAwake = isEnabled;
  },
} satisfies Partial<PlatformAdapters>;
