import { createStore } from 'zustand/vanilla';

import { NO_LOOP, type LineLoop } from '@/core/lyrics/lineLoop';

/** Only the karaoke controller changes it, so that the player's loop range follows. */
interface KaraokeState {
  loop: LineLoop;
}

export function createKaraokeStore() {
  return createStore<KaraokeState>(() => ({ loop: NO_LOOP }));
}
