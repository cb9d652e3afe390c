import type { ServiceContext } from '@/services/serviceContext';

export function createPlaylistService(_context: ServiceContext, ..._services: unknown[]) {
  return { async start(): Promise<void> {} };
}
