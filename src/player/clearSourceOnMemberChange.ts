import type { ServiceContext } from '@/services/serviceContext';

/**
 * The queue belongs to the phone, but the title of its source can name a member's purchase.
 * A sign-in can finish during launch, so the source is cleared only after `queueRestoration`.
 */
export function clearSourceOnMemberChange(
  { authStore, queueStore }: ServiceContext,
  queueRestoration: Promise<void>,
): void {
  authStore.subscribe(({ lastMemberId }, { lastMemberId: previousMemberId }) => {
    if (previousMemberId === undefined || lastMemberId === previousMemberId) return;
    void queueRestoration.then(() => queueStore.setState({ source: undefined }));
  });
}
