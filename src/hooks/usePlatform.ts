import type { PlatformAdapters } from '@/platform/platformAdapters';

import { useServices } from './useServices';

export function usePlatform(): PlatformAdapters {
  return useServices().platform;
}
