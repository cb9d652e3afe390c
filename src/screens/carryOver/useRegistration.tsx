import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useShowSnackbar';
import type { RegistrationResult } from '@/services/carryOver/createCarryOverService';

export type RegistrationStatus = 'idle' | 'confirming' | 'pending' | RegistrationResult;

/** The steps of "Register this phone". The caller renders `sheet`. */
export function useRegistration() {
  const { platform, carryOverService, carryOverStore } = useServices();
  const showSnackbar = useShowSnackbar();
  const { usedSlotCount, slotLimit } = useStore(carryOverStore);
  const freeSlotCount = slotLimit - usedSlotCount;
  const [status, setStatus] = useState<RegistrationStatus>('idle');

  const requestRegistration = useCallback(() => {
    if (freeSlotCount > 0) return setStatus('confirming');
    platform.haptics.trigger('medium');
    setStatus('limitReached');
  }, [freeSlotCount, platform]);

  async function registerDevice() {
    setStatus('pending');
    const result = await carryOverService.registerDevice();
    setStatus(result);
    platform.haptics.trigger(result === 'registered' ? 'success' : 'medium');
    if (result === 'registered')
      showSnackbar({ kind: 'success', text: 'This phone is registered' });
  }

  const slotText = freeSlotCount === 1 ? 'your last free slot' : `1 of your ${slotLimit} slots`;
  const sheet = (
    <ConfirmationSheet
      visible={status === 'confirming'}
      title="Register this phone?"
      message={`This uses ${slotText}. A slot can't be given back in the app.`}
      confirmLabel="Register"
      confirmVariant="filled"
      onConfirm={() => void registerDevice()}
      onClose={() => setStatus('idle')}
    />
  );
  return { status, requestRegistration, sheet };
}
