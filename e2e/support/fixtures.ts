import { randomInt } from 'node:crypto';
import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { createAdminClient, type AdminClient } from '../../dev/catalog/adminClient';
import { seedMember } from '../../dev/catalog/seedMember';
import { MEMBER_WITH_PURCHASES, type TestMember } from '../../dev/catalog/testMembers';
import type { PreviewSwitches } from '../../dev/fakes/previewSwitches';
import { ROOT_DIRECTORY } from '../../dev/scripts/paths';
import { ADMIN_API_KEY, createEndpoints, type Endpoints } from '../../dev/scripts/settings';
import { AppDriver } from './AppDriver';
import { ConsoleMonitor } from './ConsoleMonitor';
import { DeviceInspector } from './DeviceInspector';
import { findInaccessibleControls } from './findInaccessibleControls';
import { TouchDriver } from './TouchDriver';
import { writeStableScreenshot } from './writeStableScreenshot';

export { expect };

export interface ProjectOptions {
  /** The switches that `app.open` sets in every test of a project. */
  defaultSwitches: Partial<PreviewSwitches>;
}

interface Fixtures {
  app: AppDriver;
  touch: TouchDriver;
  device: DeviceInspector;
  consoleMonitor: ConsoleMonitor;
  endpoints: Endpoints;
  adminClient: AdminClient;
  /** Creates a member that no other test uses, by default with the demo member's purchases. */
  createMember(overrides?: Partial<TestMember>): Promise<TestMember>;
  /** The result of `createMember()` without overrides. */
  member: TestMember;
  /** Writes screenshots/<project>/<name>.png, and checks the label and size of each control. */
  captureScreen(name: string): Promise<void>;
}

export const test = baseTest.extend<ProjectOptions & Fixtures>({
  defaultSwitches: [{}, { option: true }],

  app: ({ page, endpoints, defaultSwitches }, use) =>
    use(new AppDriver(page, endpoints, defaultSwitches)),
  touch: async ({ page, context }, use) =>
    use(new TouchDriver(page, await context.newCDPSession(page))),
  device: ({ page }, use) => use(new DeviceInspector(page)),

  consoleMonitor: [
    async ({ context }, use) => {
      const consoleMonitor = new ConsoleMonitor(context);
      await use(consoleMonitor);
      expect(consoleMonitor.getUnexpectedMessages(), 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  async endpoints({ request }, use) {
    const response = await request.get('/ports.json');
    await use(createEndpoints(await response.json()));
  },

  adminClient: ({ endpoints }, use) =>
    use(createAdminClient({ serverUrl: endpoints.serverUrl, adminApiKey: ADMIN_API_KEY })),

  createMember: ({ adminClient }, use) =>
    use(async (overrides) => {
      const member = { ...buildUniqueMember(), ...overrides };
      await seedMember(adminClient, member);
      return member;
    }),

  member: async ({ createMember }, use) => use(await createMember()),

  captureScreen: ({ page }, use, { project }) =>
    use(async (name) => {
      const outputPath = path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`);
      await writeStableScreenshot(page, outputPath);
      expect.soft(await page.evaluate(findInaccessibleControls), `controls of ${name}`).toEqual([]);
    }),
});

function buildUniqueMember(): TestMember {
  const memberId = `${randomInt(10_000, 100_000)}-${randomInt(10_000, 100_000)}`;
  return {
    ...MEMBER_WITH_PURCHASES,
    memberId,
    email: `${memberId}@example.com`,
    registeredDeviceIds: [],
  };
}
