import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest } from 'vitest';
import { putArtist, putMember } from './adminRequests.ts';
import { createMemberClient } from './signIn.ts';
import { createTestDatabase, type TestDatabase } from './testDatabase.ts';
import { startTestServer, type Client, type TestServer } from './testServer.ts';

interface Fixtures {
  /** Starts another instance on the test's database and media directory. */
  startInstance: (environment?: Record<string, string>) => Promise<TestServer>;
  /** A running server that holds `member-1` and `artist-1`. */
  server: TestServer;
  /** `member-1`, signed in on `device-1`. */
  member: Client;
}

export const test = baseTest
  .extend('mediaDirectory', async ({ task }, { onCleanup }) => {
    // Express treats paths under a dot-directory specially, so the tests use one.
    const directory = await mkdtemp(path.join(tmpdir(), `.otodana-${task.id}-`));
    onCleanup(() => rm(directory, { recursive: true }));
    return directory;
  })
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern here.
  .extend('database', { scope: 'file' }, async ({}, { onCleanup }): Promise<TestDatabase> => {
    const database = await createTestDatabase();
    onCleanup(database.drop);
    return database;
  })
  .extend<Fixtures>({
    startInstance: async ({ database, mediaDirectory }, use) => {
      const servers: TestServer[] = [];
      await use(async (environment) => {
        const server = await startTestServer({
          DATABASE_URL: database.url,
          MEDIA_DIRECTORY: mediaDirectory,
          ...environment,
        });
        servers.push(server);
        return server;
      });
      await Promise.all(servers.map((server) => server.stop()));
      await database.clear();
    },
    server: async ({ startInstance }, use) => {
      const server = await startInstance();
      await putMember(server);
      await putArtist(server);
      await use(server);
    },
    member: async ({ server }, use) => use(await createMemberClient(server)),
  });
