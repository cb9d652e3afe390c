import { createStore } from 'zustand';

import {
  previewSwitchesSchema,
  SWITCHES_STORAGE_KEY,
  type PreviewSwitches,
} from './previewSwitches';

export const switchStore = createStore(readStoredSwitches);

// The controls page runs in another tab, so its changes arrive as storage events.
window.addEventListener('storage', () => switchStore.setState(readStoredSwitches()));

export function updateSwitches(changes: Partial<PreviewSwitches>): void {
  switchStore.setState(changes);
  localStorage.setItem(SWITCHES_STORAGE_KEY, JSON.stringify(switchStore.getState()));
}

function readStoredSwitches(): PreviewSwitches {
  return previewSwitchesSchema.parse(
    JSON.parse(localStorage.getItem(SWITCHES_STORAGE_KEY) ?? '{}'),
  );
}
