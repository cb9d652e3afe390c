import { launchTestApp } from '@test/launchTestApp';

import { resolveDeviceId } from './resolveDeviceId';

test('derives the same id from the system id after the keystore was wiped', async () => {
  const { platform, phone } = await launchTestApp();
  const androidPlatform = { ...platform, systemDeviceId: '9774d56d682e549c' };
  const deviceId = await resolveDeviceId(androidPlatform);

  phone.secureStore.values.clear();

  expect(await resolveDeviceId(androidPlatform)).toBe(deviceId);
});

test('keeps a generated id through a reinstall that leaves only the keychain', async () => {
  const app = await launchTestApp();
  const deviceId = await resolveDeviceId(app.platform);
  app.phone.disk.documents.clear();
  app.phone.keyValueStorage.values.clear();

  const { platform } = await app.relaunch();

  expect(await resolveDeviceId(platform)).toBe(deviceId);
});
