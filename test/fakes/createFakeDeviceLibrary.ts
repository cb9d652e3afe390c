import type { FakePhone } from './createFakePhone';

/** Returns the phone's fixed tracks. The user grants a request unless the permission is blocked. */
export function createFakeDeviceLibrary(phone: FakePhone) {
  return {
    getPermission: async () => phone.musicPermission,
    requestPermission: jest.fn(async () => {
      if (phone.musicPermission !== 'blocked') phone.musicPermission = 'granted';
      return phone.musicPermission;
    }),
    openPermissionSettings: jest.fn(async () => {}),
    async queryAudioItems() {
      if (phone.musicPermission === 'granted') return phone.audioItems.map((item) => ({ ...item }));
      throw new Error(`musicPermission is ${phone.musicPermission}`);
    },
    readEmbeddedLyrics: jest.fn().mockResolvedValue(undefined),
    findSiblingLyricsFile: jest.fn().mockResolvedValue(undefined),
  };
}
