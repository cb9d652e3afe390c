import type { Schemas } from './adminClient';
import type { Composition } from './music/composition';
import { AFTER_THE_LAST_TRAIN } from './music/compositions/afterTheLastTrain';
import { ANOTHER_MILE_OF_SKY } from './music/compositions/anotherMileOfSky';
import { BALCONY_WEATHER } from './music/compositions/balconyWeather';
import { CALL_ME_AFTER_NINE } from './music/compositions/callMeAfterNine';
import { LAST_FERRY_HOME } from './music/compositions/lastFerryHome';
import { ROOM_504 } from './music/compositions/room504';
import { STILL_WATER } from './music/compositions/stillWater';
import { TIDE_TABLES } from './music/compositions/tideTables';
import { getDateDaysAgo } from './relativeDates';

export interface DemoTrack {
  title: string;
  phoneticTitle?: string;
  composition: Composition;
}

export interface DemoProduct {
  id: string;
  type: Schemas['ProductType'];
  title: string;
  artistId: string;
  releaseDate: string;
  themeSong?: Schemas['ThemeSong'];
  /** Clears `multiDeviceEligible` and `carryOverEligible`. */
  isIneligible?: boolean;
  /** Defaults to `word`. */
  lyricTiming?: 'word' | 'line';
  tracks: DemoTrack[];
}

export const DEMO_PRODUCTS: DemoProduct[] = [
  {
    id: 'room-504',
    type: 'hiResSingle',
    title: 'Room 504',
    artistId: 'nagi-shirosawa',
    releaseDate: getDateDaysAgo(0),
    themeSong: { category: 'tv', title: 'The Night Concierge' },
    tracks: [{ title: 'Room 504', composition: ROOM_504 }],
  },
  {
    id: 'still-water',
    type: 'hiResSingle',
    title: 'Still Water',
    artistId: 'kohaku-line',
    releaseDate: getDateDaysAgo(3),
    themeSong: { category: 'film', title: 'The Koi Keeper' },
    tracks: [{ title: 'Still Water', composition: STILL_WATER }],
  },
  {
    id: 'late-checkout',
    type: 'hiResAlbum',
    title: 'Late Checkout',
    artistId: 'velvet-transit',
    releaseDate: getDateDaysAgo(21),
    themeSong: { category: 'ad', title: 'Azure Coast Railways' },
    tracks: [
      { title: 'Balcony Weather', composition: BALCONY_WEATHER },
      { title: 'Do Not Disturb', composition: ROOM_504 },
      { title: 'Coast Road', composition: ANOTHER_MILE_OF_SKY },
    ],
  },
  {
    id: 'cherry-fm',
    type: 'album',
    title: 'Cherry FM',
    artistId: 'odessa-quill',
    releaseDate: getDateDaysAgo(49),
    lyricTiming: 'line',
    tracks: [
      { title: 'Cherry FM', composition: CALL_ME_AFTER_NINE },
      { title: 'Gold Hoops', composition: BALCONY_WEATHER },
      { title: 'Request Line', composition: ROOM_504 },
      { title: 'Jukebox Sunday', composition: ANOTHER_MILE_OF_SKY },
    ],
  },
  {
    id: 'small-machines',
    type: 'album',
    title: 'Small Machines',
    artistId: 'orrery-club',
    releaseDate: getDateDaysAgo(70),
    lyricTiming: 'line',
    themeSong: { category: 'anime', title: 'Clockwork Academy' },
    tracks: [
      { title: 'Brass Planets', composition: CALL_ME_AFTER_NINE },
      { title: 'Escapement', composition: AFTER_THE_LAST_TRAIN },
      { title: 'Wind-Up Moon', composition: ROOM_504 },
    ],
  },
  {
    id: 'harbour-lights',
    type: 'hiResAlbum',
    title: 'Harbour Lights',
    artistId: 'nagi-shirosawa',
    releaseDate: getDateDaysAgo(91),
    tracks: [
      { title: 'Pier Nine', composition: CALL_ME_AFTER_NINE },
      { title: 'Breakwater', composition: STILL_WATER },
      { title: 'Last Ferry Home', composition: LAST_FERRY_HOME },
      { title: 'Sodium Glow', composition: ROOM_504 },
      { title: 'Postcard, Unsent', composition: ANOTHER_MILE_OF_SKY },
      { title: 'Low Tide Waltz', composition: BALCONY_WEATHER },
    ],
  },
  {
    id: 'low-orbit',
    type: 'single',
    title: 'Low Orbit',
    artistId: 'pylon-parade',
    releaseDate: getDateDaysAgo(126),
    themeSong: { category: 'anime', title: 'Satellite Post Office' },
    tracks: [{ title: 'Low Orbit', composition: ANOTHER_MILE_OF_SKY }],
  },
  {
    id: 'after-the-last-train',
    type: 'hiResAlbum',
    title: 'After the Last Train',
    artistId: 'sumire-oda-trio',
    releaseDate: getDateDaysAgo(203),
    themeSong: { category: 'film', title: 'Platform Zero' },
    tracks: [
      { title: 'After the Last Train', composition: AFTER_THE_LAST_TRAIN },
      { title: 'Taxi Rank Reprise', composition: AFTER_THE_LAST_TRAIN },
    ],
  },
  {
    id: 'tide-tables',
    type: 'hiResAlbum',
    title: 'Tide Tables',
    artistId: 'kohaku-line',
    releaseDate: getDateDaysAgo(280),
    tracks: [
      { title: '潮見表', phoneticTitle: 'しおみひょう', composition: TIDE_TABLES },
      { title: 'あさなぎ', phoneticTitle: 'あさなぎ', composition: STILL_WATER },
      { title: 'カモメの手紙', phoneticTitle: 'かもめのてがみ', composition: LAST_FERRY_HOME },
    ],
  },
  {
    id: 'august-wires',
    type: 'videoClip',
    title: 'August Wires',
    artistId: 'nagi-shirosawa',
    releaseDate: getDateDaysAgo(525),
    tracks: [{ title: 'August Wires', composition: TIDE_TABLES }],
  },
  {
    id: 'phase-drift',
    type: 'album',
    title: 'Phase / Drift',
    artistId: 'pylon-parade',
    releaseDate: getDateDaysAgo(640),
    isIneligible: true,
    tracks: [
      { title: 'Tunnel Lights', composition: ROOM_504 },
      { title: 'Interference', composition: AFTER_THE_LAST_TRAIN },
    ],
  },
  {
    id: 'yuzu-season',
    type: 'shortRingtoneSong',
    title: 'Yuzu Season',
    artistId: 'mint-antenna',
    releaseDate: '2008-03-05',
    themeSong: { category: 'ad', title: 'Hinata Citrus Soda' },
    tracks: [{ title: 'Yuzu Season', composition: BALCONY_WEATHER }],
  },
  {
    id: 'marmalade-morning',
    type: 'single',
    title: 'Marmalade Morning',
    artistId: 'mint-antenna',
    releaseDate: '2008-01-23',
    tracks: [{ title: 'Marmalade Morning', composition: BALCONY_WEATHER }],
  },
  {
    id: 'call-me-after-nine',
    type: 'fullRingtoneSong',
    title: 'Call Me After Nine',
    artistId: 'mint-antenna',
    releaseDate: '2007-05-23',
    themeSong: { category: 'tv', title: 'After-School Radio' },
    tracks: [{ title: 'Call Me After Nine', composition: CALL_ME_AFTER_NINE }],
  },
  {
    id: 'voicemail-waltz',
    type: 'fullRingtoneSong',
    title: 'Voicemail Waltz',
    artistId: 'mint-antenna',
    releaseDate: '2006-12-06',
    isIneligible: true,
    tracks: [{ title: 'Voicemail Waltz', composition: STILL_WATER }],
  },
  {
    id: 'side-effects',
    type: 'fullPlusRingtoneSong',
    title: 'Side Effects',
    artistId: 'orrery-club',
    releaseDate: '2007-10-17',
    tracks: [{ title: 'Side Effects', composition: ROOM_504 }],
  },
  {
    id: 'fine-print',
    type: 'fullRingtoneSong',
    title: 'Fine Print',
    artistId: 'orrery-club',
    releaseDate: '2005-09-14',
    tracks: [{ title: 'Fine Print', composition: ANOTHER_MILE_OF_SKY }],
  },
];
