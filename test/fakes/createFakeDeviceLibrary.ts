import type { MusicPermission } from '@/platform/deviceLibrary';

import type { FakePhone } from './createFakePhone';

/** Returns the phone's fixed tracks. The user grants a request unless told to refuse. */
export function createFakeDeviceLibrary(phone: FakePhone) {
  let requestAnswer: MusicPermission = 'granted';

  return {
    getPermission: jest.fn(async () => phone.musicPermission),
    requestPermission: jest.fn(async () => {
      if (phone.musicPermission !== 'blocked') phone.musicPermission = requestAnswer;
      return phone.musicPermission;
    }),
    openPermissionSettings: jest.fn(async () => {}),
    queryAudioItems: jest.fn(async () => {
      if (phone.musicPermission === 'granted') return phone.audioItems.map((item) => ({ ...item }));
      throw new Error(`musicPermission is ${phone.musicPermission}`);
    }),
    readEmbeddedLyrics: jest.fn().mockResolvedValue(undefined),
    findSiblingLyricsFile: jest.fn().mockResolvedValue(undefined),

    setRequestAnswer(permission: MusicPermission) {
      requestAnswer = permission;
    },
  };
}
