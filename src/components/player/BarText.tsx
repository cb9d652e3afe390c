import type { ComponentProps } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

/** One line of text in a container of fixed height, which limits the font scale. */
export function BarText(textProps: ComponentProps<typeof AppText>) {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} {...textProps} />;
}
