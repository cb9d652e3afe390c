import { findReleaseEnvironmentErrors } from './findReleaseEnvironmentErrors';

const URLS = {
  EXPO_PUBLIC_SERVER_URL: 'https://api.example.com',
  EXPO_PUBLIC_STORE_URL: 'https://example.com/store/',
};
const SIGNING = {
  ANDROID_KEYSTORE_PATH: '/keys/upload.jks',
  ANDROID_KEYSTORE_PASSWORD: 'keystore-password',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'key-password',
};

test('accepts HTTPS URLs and a signing key for Android', () => {
  expect(findReleaseEnvironmentErrors('android', { ...URLS, ...SIGNING })).toEqual([]);
});

test('requires no signing variable for iOS', () => {
  expect(findReleaseEnvironmentErrors('ios', URLS)).toEqual([]);
});

test.each(Object.keys({ ...URLS, ...SIGNING }))('reports an empty %s', (name) => {
  const errors = findReleaseEnvironmentErrors('android', { ...URLS, ...SIGNING, [name]: '' });

  expect(errors).toEqual([`${name} is not set.`]);
});

test.each([
  'http://api.example.com',
  'api.example.com',
  'https://',
  'https://api.example.com:port',
  'https://api.example.com ',
  'https://api.example.com?region=jp',
  'https://user:password@api.example.com',
])('refuses the server URL "%s"', (url) => {
  const errors = findReleaseEnvironmentErrors('ios', { ...URLS, EXPO_PUBLIC_SERVER_URL: url });

  expect(errors).toEqual([
    expect.stringContaining('EXPO_PUBLIC_SERVER_URL must be an https:// URL'),
  ]);
});

test('refuses the Android debug key', () => {
  const environment = { ...URLS, ...SIGNING, ANDROID_KEY_ALIAS: 'AndroidDebugKey' };

  expect(findReleaseEnvironmentErrors('android', environment)).toEqual([
    expect.stringContaining('is the debug key'),
  ]);
});
