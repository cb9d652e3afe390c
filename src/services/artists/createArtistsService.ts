import type { ServiceContext } from '@/services/serviceContext';

export function createArtistsService({ memberApi }: ServiceContext) {
  return { start(): void {}, setFollowed: memberApi.setFollowed };
}
