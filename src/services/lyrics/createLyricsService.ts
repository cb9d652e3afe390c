import type { ServiceContext } from '@/services/serviceContext';

export function createLyricsService(_context: ServiceContext, ..._services: unknown[]) {
  return { async start(): Promise<void> {} };
}
