import type { SecureStore } from '@/platform/secureStore';

const KEY_PREFIX = 'otodana-secure-store:';

/** A browser has no keystore, so the preview keeps its test tokens unencrypted. */
export const secureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
