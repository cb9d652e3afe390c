import { useContext, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { BottomBarsInsetContext } from '@/components/ui/BottomBarsInsetContext';
import { findSectionByLetter, type LetterSection } from '@/core/library/sortedList';
import { distributeLetters, getOfferedLetters } from '@/core/text/indexLetters';
import { usePlatform } from '@/hooks/usePlatform';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { layoutStyles } from '@/theme/layoutStyles';

const SLOT_SIZE = 17;
const MIN_SLOT_HEIGHT = 12;
const PREVIEW_SIZE = 56;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LetterIndexProps {
  sections: LetterSection[];
  currentSection: LetterSection;
  /** The height at the top of the list that the index leaves free. */
  topInset: number;
  onSelect: (section: LetterSection) => void;
}

function LetterSlot({ letters, currentLetter }: { letters: string[]; currentLetter: string }) {
  const styles = useStyles();
  const isCurrent = letters.includes(currentLetter);
  return (
    <View style={styles.slot}>
      <View style={[layoutStyles.centerChildren, styles.circle, isCurrent && styles.currentCircle]}>
        <AppText
          variant="labelSmall"
          color={isCurrent ? 'onAccentSolid' : 'contentSecondary'}
          allowFontScaling={false}
          style={styles.letter}
        >
          {isCurrent ? currentLetter : letters[0]}
        </AppText>
      </View>
    </View>
  );
}

/** A tap or a drag along it scrolls to a letter. Screen readers adjust it like a slider. */
export function LetterIndex({ sections, currentSection, topInset, onSelect }: LetterIndexProps) {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const bottomBarsInset = useContext(BottomBarsInsetContext);
  const [availableHeight, setAvailableHeight] = useState(0);
  const [touchedSection, setTouchedSection] = useState<LetterSection>();

  const letters = getOfferedLetters(sections.map((section) => section.letter));
  const height = Math.min(availableHeight, letters.length * SLOT_SIZE);
  const slots = distributeLetters(letters, Math.floor(height / MIN_SLOT_HEIGHT));

  function selectAtOffset({ y }: { y: number }) {
    const letterIndex = Math.floor((Math.max(0, y) / height) * letters.length);
    const letter = letters[letterIndex];
    const section = letter ? findSectionByLetter(sections, letter) : sections.at(-1);
    if (!section || section === touchedSection) return;
    setTouchedSection(section);
    haptics.trigger('light');
    onSelect(section);
  }

  function selectAdjacentSection({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const section = sections[sections.indexOf(currentSection) + step];
    if (section) onSelect(section);
  }

  const gesture = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onBegin(selectAtOffset)
    .onUpdate(selectAtOffset)
    .onFinalize(() => setTouchedSection(undefined));

  return (
    <View
      style={[styles.bounds, { top: topInset, bottom: bottomBarsInset }]}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // `role="slider"` does not give the view iOS's adjustable trait.
          accessibilityRole="adjustable"
          aria-label="Letter index"
          aria-valuetext={currentSection.letter}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={selectAdjacentSection}
          style={[styles.touchTarget, { height }]}
        >
          {slots.map((slot) => (
            <LetterSlot key={slot[0]} letters={slot} currentLetter={currentSection.letter} />
          ))}
        </View>
      </GestureDetector>
      {touchedSection && (
        <View aria-hidden style={[layoutStyles.centerChildren, styles.preview]}>
          <AppText variant="headlineLarge" color="onAccentSolid" allowFontScaling={false}>
            {touchedSection.letter}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  bounds: {
    position: 'absolute',
    right: 0,
    marginVertical: spacing[8],
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  touchTarget: { width: sizes.touchTarget },
  slot: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: spacing[4] },
  circle: { width: SLOT_SIZE, height: SLOT_SIZE, borderRadius: radii.full },
  currentCircle: { backgroundColor: colors.accentSolid },
  letter: { fontSize: 10 },
  preview: {
    position: 'absolute',
    right: PREVIEW_SIZE,
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radii.extraLarge,
    backgroundColor: colors.accentSolid,
    boxShadow: shadows.elevationCover,
  },
}));
