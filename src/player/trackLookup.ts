import { isPlayable, type Track } from '@/core/library/track';
import type { ServiceContext } from '@/services/serviceContext';
import { selectCurrentTrackId } from '@/stores/queueStore';

export function getTrack(
  { libraryStore }: ServiceContext,
  trackId: string | undefined,
): Track | undefined {
  return trackId === undefined ? undefined : libraryStore.getState().tracksById.get(trackId);
}

export function getPlayableTrack(
  context: ServiceContext,
  trackId: string | undefined,
): Track | undefined {
  const track = getTrack(context, trackId);
  return track && isPlayable(track) ? track : undefined;
}

export function getCurrentTrack(context: ServiceContext): Track | undefined {
  return getTrack(context, selectCurrentTrackId(context.queueStore.getState()));
}
