export type WaitReason = 'signIn' | 'connection' | 'wifi';

interface WaitConditions {
  hasActiveSession: boolean;
  connectionType: 'unmetered' | 'metered' | 'offline';
  wifiOnly: boolean;
}

/** Returns why no transfer may run, or undefined when they may. */
export function getWaitReason({
  hasActiveSession,
  connectionType,
  wifiOnly,
}: WaitConditions): WaitReason | undefined {
  if (!hasActiveSession) return 'signIn';
  if (connectionType === 'offline') return 'connection';
  return connectionType === 'metered' && wifiOnly ? 'wifi' : undefined;
}
