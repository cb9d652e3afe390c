import type { PlatformAdapters } from '@/platform/platformAdapters';

import { showSystemDialog } from './showSystemDialog';

export const openShareSheet: PlatformAdapters['openShareSheet'] = async ({ text, url }) => {
  const message = url ? `${text}\n${url}` : text;
  const action = await showSystemDialog({ title: 'Share', message, actions: ['Copy', 'Close'] });
  if (action === 'Copy') {
    await navigator.clipboard.writeText(message);
  }
};
