import type { ComponentProps } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { splitByMatches } from '@/core/search/splitByMatches';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface HighlightedTextProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
  /** A search query, whose words are shown in the accent color. */
  highlight?: string;
}

/** One line of text. */
export function HighlightedText({ text, highlight, ...textProps }: HighlightedTextProps) {
  const styles = useStyles();
  return (
    <AppText numberOfLines={1} {...textProps}>
      {highlight
        ? splitByMatches(text, highlight).map((segment, index) => (
            <Text key={index} style={segment.isMatch && styles.match}>
              {segment.text}
            </Text>
          ))
        : text}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { color: colors.accentContent },
}));
