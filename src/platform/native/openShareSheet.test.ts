import { Platform, Share } from 'react-native';

import { openShareSheet } from './openShareSheet';

const text = 'Listening to Last Ferry Home / Nagi Shirosawa';
const url = 'https://store.example.com/products/harbour-lights';
const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

test('passes the URL in the field that the platform reads', async () => {
  await openShareSheet({ text, url });

  expect(share).toHaveBeenLastCalledWith(
    Platform.select({ ios: { message: text, url }, android: { message: `${text}\n${url}` } }),
  );
});

test('shares only the text when there is no URL', async () => {
  await openShareSheet({ text });

  expect(share).toHaveBeenLastCalledWith({ message: text });
});
