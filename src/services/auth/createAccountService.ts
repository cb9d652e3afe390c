import type { ServiceContext } from '@/services/serviceContext';
import { subscribeToRefreshTriggers } from '@/services/sync/subscribeToRefreshTriggers';

import type { SessionService } from './createSessionService';

/** Follows the changes that a member makes to the account on the store website. */
export function createAccountService(context: ServiceContext, sessionService: SessionService) {
  async function refreshAccount(): Promise<void> {
    try {
      await sessionService.updateAccount(await context.memberApi.fetchAccount());
    } catch {
      // The saved account stays in use until the next trigger.
    }
  }

  return { start: () => subscribeToRefreshTriggers(context, refreshAccount) };
}
