import type { ProductType } from '@/api/types';

interface Offer {
  typeLabel: string;
  formatLabel: 'Hi-Res' | '320k' | 'Video';
  priceYen: number;
}

export const OFFERS: Record<ProductType, Offer> = {
  single: { typeLabel: 'Single', formatLabel: '320k', priceYen: 260 },
  hiResSingle: { typeLabel: 'Single', formatLabel: 'Hi-Res', priceYen: 550 },
  album: { typeLabel: 'Album', formatLabel: '320k', priceYen: 1_500 },
  hiResAlbum: { typeLabel: 'Album', formatLabel: 'Hi-Res', priceYen: 2_400 },
  fullRingtoneSong: { typeLabel: 'Full-length ringtone-song', formatLabel: '320k', priceYen: 310 },
  fullPlusRingtoneSong: {
    typeLabel: 'Full-length-plus ringtone-song',
    formatLabel: '320k',
    priceYen: 420,
  },
  videoClip: { typeLabel: 'Video clip', formatLabel: 'Video', priceYen: 440 },
  shortRingtoneSong: { typeLabel: 'Short ringtone-song', formatLabel: '320k', priceYen: 110 },
};
