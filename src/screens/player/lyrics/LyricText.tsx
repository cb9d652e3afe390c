import type { TextProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getLyricTextStyle } from '@/theme/getLyricTextStyle';
import { fontFamilies } from '@/theme/typography';

/** Karaoke text is already enlarged. At a greater scale, ordinary words would not fit on a row. */
const KARAOKE_MAX_FONT_SCALE = 1.3;

export interface LyricTextFormat {
  fontSize: number;
  /** Centered and extra bold. */
  isKaraoke?: boolean;
}

export function LyricText({
  fontSize,
  isKaraoke = false,
  style,
  ...textProps
}: LyricTextFormat & TextProps) {
  return (
    <AppText
      {...textProps}
      color="playerContentPrimary"
      centered={isKaraoke}
      maxFontSizeMultiplier={isKaraoke ? KARAOKE_MAX_FONT_SCALE : undefined}
      style={[
        getLyricTextStyle(fontSize),
        isKaraoke && { fontFamily: fontFamilies.extraBold },
        style,
      ]}
    />
  );
}
