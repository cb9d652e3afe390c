import { selectMayBeRegistered } from '@/stores/carryOverStore';
import { flushPromises } from '@test/flushPromises';
import { launchTestApp } from '@test/launchTestApp';
import { deliverSlowResponses, startSlowRequest } from '@test/slowRequests';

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

test('keeps the registration when the response to an earlier refresh is slow', async () => {
  const { carryOverService, carryOverStore, server } = await launchTestApp({ isSignedIn: true });
  await startSlowRequest(server, carryOverService.refresh);

  void carryOverService.registerDevice();
  await flushPromises();
  await deliverSlowResponses();

  expect(carryOverStore.getState().deviceRegistered).toBe(true);
});

describe('selectMayBeRegistered', () => {
  test('is false once the server has reported no registration', async () => {
    const { carryOverStore } = await launchTestApp({ isSignedIn: true });

    expect(selectMayBeRegistered(carryOverStore.getState())).toBe(false);
  });

  test('is true while the carry-over list has never loaded', async () => {
    const app = await launchTestApp({ isSignedIn: true, connectionType: 'offline' });
    app.phone.keyValueStorage.values.delete('members/member-1/carryOver');

    const { carryOverStore } = await app.relaunch();

    expect(selectMayBeRegistered(carryOverStore.getState())).toBe(true);
  });
});
