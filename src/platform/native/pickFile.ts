import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { ExternalFile } from '@/platform/externalFile';

export async function pickFile(): Promise<ExternalFile | undefined> {
  // A copy would be made before the caller could refuse an oversized file.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: asset.size ?? file.size, readBytes: () => file.bytes() };
}
