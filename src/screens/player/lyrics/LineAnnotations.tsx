import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { LyricLine } from '@/core/lyrics/lyrics';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';
import { fontFamilies, typography } from '@/theme/typography';

import { LyricText, type LyricTextFormat } from './LyricText';

const SIZE_RATIO = 0.6;
const MIN_FONT_SIZE = typography.labelMedium.fontSize;

/** The phonetic text and the translation under a line, as far as the user shows them. */
export function LineAnnotations({ line, format }: { line: LyricLine; format: LyricTextFormat }) {
  const { settingsStore } = useServices();
  const showPhoneticText = useStore(settingsStore, (state) => state.showPhoneticText);
  const showTranslation = useStore(settingsStore, (state) => state.showTranslation);
  const fontSize = Math.max(format.fontSize * SIZE_RATIO, MIN_FONT_SIZE);

  return (
    <>
      {showPhoneticText && line.phoneticText ? (
        <LyricText {...format} fontSize={fontSize} style={styles.phoneticText}>
          {line.phoneticText}
        </LyricText>
      ) : null}
      {showTranslation && line.translation ? (
        <LyricText {...format} fontSize={fontSize} style={styles.translation}>
          {line.translation}
        </LyricText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  phoneticText: { marginTop: spacing[4], fontFamily: fontFamilies.semiBold, letterSpacing: 0 },
  translation: { marginTop: spacing[2], fontFamily: fontFamilies.medium, letterSpacing: 0 },
});
