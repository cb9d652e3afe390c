import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';

import type { Product } from '@/api/types';
import { countMissingTracks } from '@/core/downloads/downloadedFile';
import type { DownloadedProduct } from '@/stores/downloadStore';

export const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'notDownloaded', label: 'Not downloaded' },
  { value: 'hiRes', label: 'Hi-Res' },
  { value: 'video', label: 'Video' },
] as const;

export type PurchaseFilter = (typeof FILTER_OPTIONS)[number]['value'];

export const EMPTY_STATES = {
  notDownloaded: {
    icon: CircleCheck,
    title: 'Everything is downloaded',
    message: 'All your purchases play without a connection.',
  },
  hiRes: {
    icon: AudioWaveform,
    title: 'No Hi-Res purchases',
    message: 'Hi-Res singles and albums you buy show up here.',
  },
  video: {
    icon: Clapperboard,
    title: 'No video clips',
    message: 'Video clips you buy show up here.',
  },
};

export function matchesFilter(
  filter: PurchaseFilter,
  product: Product,
  download: DownloadedProduct | undefined,
): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'notDownloaded':
      return countMissingTracks(product, download) > 0;
    case 'hiRes':
      return product.type === 'hiResSingle' || product.type === 'hiResAlbum';
    case 'video':
      return product.type === 'videoClip';
  }
}
