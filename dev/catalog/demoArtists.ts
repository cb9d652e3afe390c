import type { Schemas } from './adminClient';

type DemoArtist = Schemas['ArtistInput'] & {
  id: string;
  imageName?: string;
};

export const DEMO_ARTISTS: DemoArtist[] = [
  { id: 'nagi-shirosawa', name: 'Nagi Shirosawa', imageName: 'artist-nagi-shirosawa' },
  { id: 'kohaku-line', name: 'Kohaku Line', imageName: 'still-water' },
  { id: 'odessa-quill', name: 'Odessa Quill', imageName: 'cherry-fm' },
  { id: 'pylon-parade', name: 'Pylon Parade', imageName: 'phase-drift' },
  { id: 'mint-antenna', name: 'Mint Antenna' },
  { id: 'orrery-club', name: 'Orrery Club' },
  { id: 'velvet-transit', name: 'Velvet Transit' },
  { id: 'sumire-oda-trio', name: 'Sumire Oda Trio' },
];
