import { z } from 'zod';

import { accountSchema, tokensSchema } from '@/api/storedSchemas';
import {
  parseVersioned,
  serializeVersioned,
  type StoredFormat,
} from '@/core/storage/versionedJson';
import type { SecureStore } from '@/platform/secureStore';

const sessionSchema = z.object({
  account: accountSchema,
  deviceKey: z.base64(),
  /** Absent after the server refused the refresh token. */
  tokens: tokensSchema.optional(),
});

const pendingSignInSchema = z.object({ state: z.string(), codeVerifier: z.string() });

export type Session = z.infer<typeof sessionSchema>;

/** The typed items that the app keeps in the platform keystore. */
export function createKeystore(secureStore: SecureStore) {
  function createItem<Value>(key: string, format: StoredFormat<Value>) {
    return {
      async read(): Promise<Value | undefined> {
        const text = await secureStore.getItem(key);
        return text === null ? undefined : parseVersioned(format, text);
      },
      write: (value: Value) => secureStore.setItem(key, serializeVersioned(format, value)),
      remove: () => secureStore.removeItem(key),
    };
  }

  return {
    session: createItem('session', { version: 1, schema: sessionSchema }),
    pendingSignIn: createItem('pendingSignIn', { version: 1, schema: pendingSignInSchema }),
    deviceId: createItem('deviceId', { version: 1, schema: z.string() }),
  };
}
