import { loadAsync } from 'expo-font';

import figtreeBold from '@/assets/fonts/Figtree-Bold.ttf';
import figtreeExtraBold from '@/assets/fonts/Figtree-ExtraBold.ttf';
import figtreeMedium from '@/assets/fonts/Figtree-Medium.ttf';
import figtreeSemiBold from '@/assets/fonts/Figtree-SemiBold.ttf';
import { fontFamilies } from '@/theme/typography';

/** A phone has the fonts linked into the app; a browser has to fetch them. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.medium]: figtreeMedium,
    [fontFamilies.semiBold]: figtreeSemiBold,
    [fontFamilies.bold]: figtreeBold,
    [fontFamilies.extraBold]: figtreeExtraBold,
  });
}
