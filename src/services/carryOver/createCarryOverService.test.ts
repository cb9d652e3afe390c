import { flushPromises } from '@test/flushPromises';
import { launchTestApp } from '@test/launchTestApp';

test('takes one slot for this phone', async () => {
  const { carryOverService, carryOverStore } = await launchTestApp({ isSignedIn: true });

  await carryOverService.registerDevice();

  expect(carryOverStore.getState()).toMatchObject({ usedSlotCount: 1, deviceRegistered: true });
});

test('reports the limit and the new count when other phones took the slots meanwhile', async () => {
  const { carryOverService, carryOverStore, server } = await launchTestApp({ isSignedIn: true });
  server.data.registeredDeviceIds.push('phone-a', 'phone-b');

  const result = await carryOverService.registerDevice();
  await flushPromises();

  expect(result).toBe('limitReached');
  expect(carryOverStore.getState()).toMatchObject({ usedSlotCount: 2, deviceRegistered: false });
});

test('reports a failure without a connection', async () => {
  const { carryOverService } = await launchTestApp({ isSignedIn: true, connectionType: 'offline' });

  expect(await carryOverService.registerDevice()).toBe('failed');
});
