import type { MemberApi } from '@/api/createMemberApi';
import type { PlatformAdapters } from '@/platform/platformAdapters';
import type { AppStores } from '@/stores/createAppStores';
import type { Persistence } from '@/stores/persistence/createPersistence';

/** What every service is given. A service that calls another takes it as a further argument. */
export interface ServiceContext extends AppStores {
  platform: PlatformAdapters;
  persistence: Persistence;
  memberApi: MemberApi;
}
