import type { PlatformAdapters } from '@/platform/platformAdapters';

import { createKeystore, type Session } from './createKeystore';

const SESSION_MARKER_PATH = 'session-marker';

/**
 * The keystore's session is valid only while a marker file exists, because the iOS keychain
 * outlives an uninstall, and expo-secure-store does not report a failed removal there.
 */
export function createSessionStorage({ secureStore, documentStorage }: PlatformAdapters) {
  const keystore = createKeystore(secureStore);

  async function hasMarker(): Promise<boolean> {
    return (await documentStorage.getFileSize(SESSION_MARKER_PATH)) !== undefined;
  }

  return {
    async readSession(): Promise<Session | undefined> {
      if (await hasMarker()) return keystore.session.read();
      // A removal that fails is repeated at the next launch.
      await keystore.session.remove().catch(() => {});
      return undefined;
    },

    async writeSession(session: Session): Promise<void> {
      await keystore.session.write(session);
      if (!(await hasMarker())) await documentStorage.writeFile(SESSION_MARKER_PATH, '');
    },

    async removeSession(): Promise<void> {
      await Promise.all([
        documentStorage.deletePath(SESSION_MARKER_PATH),
        keystore.session.remove(),
      ]);
    },
  };
}
