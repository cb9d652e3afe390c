import type { Schemas } from './adminClient';
import { DEMO_PRODUCTS } from './demoProducts';
import { getDateDaysAgo } from './relativeDates';

type DemoNewsItem = Schemas['NewsInput'] & { id: string; imageName: string };

const RELEASE_ANNOUNCEMENTS: Record<string, string> = {
  'room-504':
    'The theme of the drama The Night Concierge is out now in Hi-Res. Nagi Shirosawa wrote it in one night, watching the windows of the building across the street go dark.',
  'still-water':
    'Kohaku Line return with the closing song of the film The Koi Keeper, recorded in a single take after the rain had stopped.',
  'late-checkout':
    'Three songs for the last morning of a holiday, mixed beside an empty hotel pool and mastered at 24-bit 96 kHz.',
  'cherry-fm': 'Odessa Quill’s debut plays like one long night of request radio.',
  'small-machines': 'Orrery Club’s first album in years is built from clocks, springs and bells.',
  'harbour-lights':
    'Six songs about leaving a port town and coming back, including the live favourite Last Ferry Home.',
  'low-orbit': 'The opening theme of Satellite Post Office arrives in its full-length version.',
  'after-the-last-train':
    'The trio’s score for Platform Zero, played after closing time and captured at 24-bit 192 kHz.',
};

const RELEASES = DEMO_PRODUCTS.filter(({ id }) => id in RELEASE_ANNOUNCEMENTS).map(
  ({ id, artistId, title, releaseDate }): DemoNewsItem => ({
    id: `${id}-release`,
    kind: 'release',
    artistId,
    title,
    date: releaseDate,
    body: RELEASE_ANNOUNCEMENTS[id],
    productId: id,
    imageName: id,
  }),
);

/** No item has a `linkUrl`: a stored storefront address would break when its host changes. */
export const DEMO_NEWS: DemoNewsItem[] = [
  ...RELEASES,
  {
    id: 'spring-hall-tour',
    kind: 'news',
    artistId: 'odessa-quill',
    title: 'Spring hall tour adds four dates',
    date: getDateDaysAgo(11),
    body: 'After the first run sold out in a morning, the tour now also stops in Sapporo, Sendai, Hiroshima and Fukuoka. Club members can book a week early.',
    imageName: 'cherry-fm',
  },
  {
    id: 'ferry-terminal-concert',
    kind: 'news',
    artistId: 'nagi-shirosawa',
    title: 'One night only at the old ferry terminal',
    date: getDateDaysAgo(16),
    body: 'Nagi Shirosawa will sing Harbour Lights from start to finish with a string quartet, in the waiting room where most of it was written.',
    productId: 'harbour-lights',
    imageName: 'artist-nagi-shirosawa',
  },
  {
    id: 'island-studio-diary',
    kind: 'news',
    artistId: 'kohaku-line',
    title: 'A studio diary from the island',
    date: getDateDaysAgo(34),
    body: 'The duo look back on a month of recording around the tides, in a boathouse that could only be reached twice a day.',
    productId: 'tide-tables',
    imageName: 'tide-tables',
  },
  {
    id: 'reunion-show',
    kind: 'news',
    artistId: 'mint-antenna',
    title: 'The original line-up is back together',
    date: getDateDaysAgo(58),
    body: 'All four members will share a stage for the first time since 2010. Songs bought on a feature phone can come along through carry-over.',
    productId: 'call-me-after-nine',
    imageName: 'call-me-after-nine',
  },
];
