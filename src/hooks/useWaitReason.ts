import { useStore } from 'zustand';

import { getWaitReason, type WaitReason } from '@/core/downloads/getWaitReason';
import { selectHasActiveSession } from '@/stores/authStore';

import { useServices } from './useServices';

export function useWaitReason(): WaitReason | undefined {
  const { authStore, environmentStore, settingsStore } = useServices();
  return getWaitReason({
    hasActiveSession: useStore(authStore, selectHasActiveSession),
    connectionType: useStore(environmentStore, (state) => state.connectionType),
    wifiOnly: useStore(settingsStore, (state) => state.wifiOnly),
  });
}
