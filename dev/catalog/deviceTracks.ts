import { buildLyricLines } from './music/buildLyricLines';
import type { Composition } from './music/composition';
import { AFTER_THE_LAST_TRAIN } from './music/compositions/afterTheLastTrain';
import { ANOTHER_MILE_OF_SKY } from './music/compositions/anotherMileOfSky';
import { BALCONY_WEATHER } from './music/compositions/balconyWeather';
import { CALL_ME_AFTER_NINE } from './music/compositions/callMeAfterNine';
import { ROOM_504 } from './music/compositions/room504';
import { STILL_WATER } from './music/compositions/stillWater';
import { getDurationMs } from './music/timeline';

/** A track in the preview's device library. The paths are relative to the store URL. */
export interface DemoDeviceTrack {
  id: string;
  title: string;
  artistName?: string;
  albumTitle?: string;
  albumArtistName?: string;
  discNumber?: number;
  trackNumber?: number;
  durationMs: number;
  addedDaysAgo: number;
  audioPath: string;
  coverPath?: string;
  lyricsText?: string;
}

interface DeviceAlbum {
  id: string;
  albumTitle: string;
  artistName: string;
  addedDaysAgo: number;
  tracks: { title: string; composition: Composition; lyricsFormat?: 'lrc' | 'plain' }[];
}

function formatLyrics(composition: Composition, lyricsFormat: 'lrc' | 'plain'): string {
  return buildLyricLines(composition)
    .map(({ startMs, text }) => (lyricsFormat === 'lrc' ? formatLrcTag(startMs) + text : text))
    .join('\n');
}

export function formatLrcTag(timeMs: number): string {
  const minutes = String(Math.floor(timeMs / 60_000)).padStart(2, '0');
  const seconds = ((timeMs % 60_000) / 1000).toFixed(2).padStart(5, '0');
  return `[${minutes}:${seconds}]`;
}

function describeAudio(composition: Composition) {
  return {
    durationMs: getDurationMs(composition),
    audioPath: `/device-media/audio/${composition.id}.mp3`,
  };
}

function buildAlbumTracks({ id, tracks, ...albumTags }: DeviceAlbum): DemoDeviceTrack[] {
  return tracks.map(({ title, composition, lyricsFormat }, trackIndex) => ({
    ...albumTags,
    ...describeAudio(composition),
    id: `device-${id}-${trackIndex + 1}`,
    title,
    albumArtistName: albumTags.artistName,
    discNumber: 1,
    trackNumber: trackIndex + 1,
    coverPath: `/device-media/covers/${id}.jpg`,
    lyricsText: lyricsFormat && formatLyrics(composition, lyricsFormat),
  }));
}

const DEVICE_ALBUMS: DeviceAlbum[] = [
  {
    id: 'glasshouse',
    albumTitle: 'Glasshouse',
    artistName: 'Marlow & Fen',
    addedDaysAgo: 4,
    tracks: [
      { title: 'Glasshouse', composition: STILL_WATER, lyricsFormat: 'lrc' },
      { title: 'Fern Light', composition: BALCONY_WEATHER, lyricsFormat: 'plain' },
      { title: 'Under the Vine', composition: ROOM_504 },
      { title: 'Evening Watering', composition: AFTER_THE_LAST_TRAIN },
      { title: 'Winter Seedlings', composition: ANOTHER_MILE_OF_SKY },
    ],
  },
  {
    id: 'long-way-round',
    albumTitle: 'Long Way Round',
    artistName: 'The Paper Terraces',
    addedDaysAgo: 19,
    tracks: [
      { title: 'Another Mile of Sky', composition: ANOTHER_MILE_OF_SKY, lyricsFormat: 'lrc' },
      { title: 'Long Way Round', composition: CALL_ME_AFTER_NINE },
      { title: 'Motel Postcards', composition: BALCONY_WEATHER, lyricsFormat: 'lrc' },
      { title: 'Detour Signs', composition: ROOM_504 },
      { title: 'Kilometre Zero', composition: STILL_WATER },
    ],
  },
  {
    id: 'northbound',
    albumTitle: 'Northbound',
    artistName: 'Ilse Varnhem',
    addedDaysAgo: 140,
    tracks: [
      { title: 'First Snow Pass', composition: STILL_WATER },
      { title: 'Northbound', composition: ANOTHER_MILE_OF_SKY },
      { title: 'The Last Pine', composition: AFTER_THE_LAST_TRAIN },
      { title: 'Quiet Valley', composition: BALCONY_WEATHER },
    ],
  },
  // This artist is also in the store catalog.
  {
    id: 'small-machines',
    albumTitle: 'Small Machines',
    artistName: 'Orrery Club',
    addedDaysAgo: 62,
    tracks: [{ title: 'Brass Planets', composition: CALL_ME_AFTER_NINE }],
  },
];

const UNTAGGED_TRACK: DemoDeviceTrack = {
  ...describeAudio(AFTER_THE_LAST_TRAIN),
  id: 'device-untagged',
  title: '0412_rehearsal',
  addedDaysAgo: 45,
};

export const DEMO_DEVICE_TRACKS = [...DEVICE_ALBUMS.flatMap(buildAlbumTracks), UNTAGGED_TRACK];
