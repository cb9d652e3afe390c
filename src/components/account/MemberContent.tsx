import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { ErrorView } from '@/components/ui/ErrorView';
import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { useServices } from '@/hooks/useServices';
import { selectHasActiveSession } from '@/stores/authStore';
import { selectHasData, type SyncState } from '@/stores/syncState';

import { SignInPrompt } from './SignInPrompt';

const ERROR_MESSAGES = {
  offline: 'Check your connection, then try again.',
  failed: "The store isn't answering right now. Try again in a moment.",
};

interface MemberContentProps {
  signInHeadline: string;
  /** The store whose data `children` show. */
  store: StoreApi<SyncState>;
  skeleton: ReactNode;
  onRetry: () => void;
  children: ReactNode;
}

/** The body of a member screen: the sign-in prompt, the first load, its failure, or the data. */
export function MemberContent({
  signInHeadline,
  store,
  skeleton,
  onRetry,
  children,
}: MemberContentProps) {
  const hasActiveSession = useStore(useServices().authStore, selectHasActiveSession);
  const syncState = useStore(store);

  if (!hasActiveSession) return <SignInPrompt headline={signInHeadline} />;
  if (selectHasData(syncState)) return children;
  if (syncState.isRefreshing || !syncState.refreshError) return skeleton;
  return (
    <ScrollableContent>
      <ErrorView message={ERROR_MESSAGES[syncState.refreshError]} onRetry={onRetry} />
    </ScrollableContent>
  );
}
