import { expect, type Locator } from '@playwright/test';

import type { DeviceInspector } from '../support/DeviceInspector';
import type { TouchDriver } from '../support/TouchDriver';

/** Presses `target` until the haptic effect that marks the start of a drag. */
export async function startReorderDrag(
  { touch, device }: { touch: TouchDriver; device: DeviceInspector },
  target: Locator,
) {
  const countHapticEffects = async () => (await device.getEffects()).hapticEffects.length;
  const initialCount = await countHapticEffects();
  await touch.press(target);
  await expect.poll(countHapticEffects).toBe(initialCount + 1);
}
