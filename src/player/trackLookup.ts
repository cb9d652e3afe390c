import type { Track } from '@/core/library/track';
import type { ServiceContext } from '@/services/serviceContext';
import { selectCurrentTrackId } from '@/stores/queueStore';

export function getTrack(
  { libraryStore }: ServiceContext,
  trackId: string | undefined,
): Track | undefined {
  return trackId === undefined ? undefined : libraryStore.getState().tracksById.get(trackId);
}

export function getCurrentTrack(context: ServiceContext): Track | undefined {
  return getTrack(context, selectCurrentTrackId(context.queueStore.getState()));
}
