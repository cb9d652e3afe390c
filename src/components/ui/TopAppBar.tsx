import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

import { AppBarLayout, type AppBarControls } from './AppBarLayout';
import { AppText } from './AppText';

interface TopAppBarProps extends AppBarControls {
  title: string;
}

export function AppBarTitle({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      variant="titleLarge"
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
    >
      {title}
    </AppText>
  );
}

export function TopAppBar({ title, ...controls }: TopAppBarProps) {
  return (
    <AppBarLayout {...controls}>
      <AppBarTitle title={title} />
    </AppBarLayout>
  );
}
