import { Mutex } from 'async-mutex';

import { hasProblemCode } from '@/api/apiError';
import { resolveDeviceId } from '@/services/auth/resolveDeviceId';
import type { ServiceContext } from '@/services/serviceContext';
import { createMemberSync } from '@/services/sync/createMemberSync';
import { persistedCarryOver, selectCachedCarryOver } from '@/stores/carryOverStore';

export type RegistrationResult = 'registered' | 'limitReached' | 'failed';

export function createCarryOverService(context: ServiceContext) {
  const { platform, memberApi, carryOverStore } = context;
  // A list that was read before the registration must not overwrite it.
  const requestMutex = new Mutex();
  const { start, refresh } = createMemberSync(context, {
    store: carryOverStore,
    persisted: persistedCarryOver,
    fetchFields: () =>
      requestMutex.runExclusive(memberApi.fetchCarryOver).then(selectCachedCarryOver),
  });

  async function registerDevice(): Promise<RegistrationResult> {
    try {
      const deviceId = await resolveDeviceId(platform);
      const carryOver = await requestMutex.runExclusive(() => memberApi.registerDevice(deviceId));
      carryOverStore.setState(selectCachedCarryOver(carryOver));
      return 'registered';
    } catch (error) {
      // Another phone took the last slot, or only the response to this request was lost.
      void refresh();
      return hasProblemCode(error, 'carry_over_limit_reached') ? 'limitReached' : 'failed';
    }
  }

  return { start, refresh, registerDevice };
}
