import { memoizeByReference } from '@/core/collections/memoizeByReference';

import { isVideoClip, type DeviceTrack, type StoreTrack, type Track } from './track';

/** The sources stay apart, so that a change to one keeps what was derived from the other. */
export interface TrackSources {
  deviceTracks: readonly DeviceTrack[];
  storeTracks: readonly StoreTrack[];
}

/** Every track except the video clips, including the purchases that are not downloaded. */
export const getAudioTracks = memoizeByReference(
  ({ deviceTracks, storeTracks }: TrackSources): Track[] => [
    ...deviceTracks,
    ...storeTracks.filter((track) => !isVideoClip(track)),
  ],
);
