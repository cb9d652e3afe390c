import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { PersistedFields } from './persistence/createPersistence';

export const LYRIC_FONT_SIZE_RANGE = { minimum: 14, maximum: 32, step: 2 };

const settingsSchema = z.object({
  preferHiRes: z.boolean(),
  wifiOnly: z.boolean(),
  appearance: z.enum(['system', 'light', 'dark']),
  lyricFontSize: z.int().min(LYRIC_FONT_SIZE_RANGE.minimum).max(LYRIC_FONT_SIZE_RANGE.maximum),
  showPhoneticText: z.boolean(),
  showTranslation: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore() {
  return createStore<SettingsState>((set) => ({
    preferHiRes: true,
    wifiOnly: true,
    appearance: 'system',
    lyricFontSize: 24,
    showPhoneticText: true,
    showTranslation: true,
    updateSettings: (changes) => set(changes),
  }));
}

export const persistedSettings: PersistedFields<SettingsState, Settings> = {
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  selectFields: ({ updateSettings, ...settings }) => settings,
};
