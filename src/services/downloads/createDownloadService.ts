import type { ServiceContext } from '@/services/serviceContext';

export function createDownloadService(_context: ServiceContext, ..._services: unknown[]) {
  return { async start(): Promise<void> {} };
}
