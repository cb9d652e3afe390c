import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { AppText } from './AppText';

/** The window width in which the longest title, unscaled, fits beside two actions. */
const TITLE_FIT_WIDTH = 335;

interface LargeTopAppBarProps {
  title: string;
  /** A line above the title. */
  caption?: string;
  actions?: ReactNode;
  /** A row of controls below the title, or beside it on a phone in landscape. */
  children?: ReactNode;
}

export function LargeTopAppBar({ title, caption, actions, children }: LargeTopAppBarProps) {
  const insets = useSafeAreaInsets();
  const { isNarrow, isShortAndWide, width } = useWindowLayout();
  const titleVariant = isNarrow ? 'headlineSmall' : 'headlineLarge';
  const titleMaxFontScale = Math.min(Math.max(1, width / TITLE_FIT_WIDTH), BAR_MAX_FONT_SCALE);
  const minHeight = caption ? sizes.appBar + spacing[16] : sizes.appBar;
  const hasInlineControls = isShortAndWide && children !== undefined;

  return (
    <>
      <View style={[layoutStyles.contentColumn, styles.bar, { minHeight, marginTop: insets.top }]}>
        <View style={[styles.titles, !hasInlineControls && layoutStyles.fill]}>
          {caption ? (
            <AppText
              variant="labelMedium"
              color="contentSecondary"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {caption}
            </AppText>
          ) : null}
          <AppText role="heading" variant={titleVariant} maxFontSizeMultiplier={titleMaxFontScale}>
            {title}
          </AppText>
        </View>
        {hasInlineControls && <View style={layoutStyles.fill}>{children}</View>}
        {actions}
      </View>
      {!hasInlineControls && children}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    paddingHorizontal: spacing.screenMargin,
  },
  titles: { gap: spacing[2] },
});
