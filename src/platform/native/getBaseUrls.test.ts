import { NativeModules } from 'react-native';

import { getBaseUrls } from './getBaseUrls';

afterEach(() => jest.restoreAllMocks());

test.each(['localhost', '192.168.1.20'])('a debug build uses the bundle host %s', (host) => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: `http://${host}:8081/index.bundle?dev=true` });

  expect(getBaseUrls()).toEqual({
    serverUrl: `http://${host}:4000`,
    storeUrl: `http://${host}:4100`,
  });
});

test("a release build uses the build environment's URLs, without a trailing slash", () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://api.example.com';
  process.env.EXPO_PUBLIC_STORE_URL = 'https://example.com/store/';

  expect(getBaseUrls()).toEqual({
    serverUrl: 'https://api.example.com',
    storeUrl: 'https://example.com/store',
  });
});
