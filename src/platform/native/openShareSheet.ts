import { Platform, Share } from 'react-native';

export async function openShareSheet({ text, url }: { text: string; url?: string }): Promise<void> {
  // Android ignores the `url` field.
  const isUrlInMessage = Platform.OS === 'android' && url !== undefined;
  await Share.share(isUrlInMessage ? { message: `${text}\n${url}` } : { message: text, url });
}
