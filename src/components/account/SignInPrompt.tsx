import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { FannedCovers } from '@/components/ui/FannedCovers';
import { IconContainer } from '@/components/ui/IconContainer';
import { InlineBanner } from '@/components/ui/InlineBanner';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { useServices } from '@/hooks/useServices';
import { sizes, spacing } from '@/theme/dimensions';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { useWindowLayout } from '@/theme/useWindowLayout';

const BENEFITS = [
  // The word joiner, U+2060, prevents a line break after the hyphen.
  { icon: ArrowDownToLine, text: 'Download what you bought, in Hi-\u2060Res' },
  { icon: MicVocal, text: 'Sing along with synced lyrics' },
  { icon: Newspaper, text: 'Hear about new releases first' },
];
const COMPACT_WINDOW_HEIGHT = 700;
const COMPACT_COVER_SIZE = 72;
/** Breaks each headline into two lines of similar length. */
const HEADLINE_MAX_WIDTH = 222;

export function SignInPrompt({ headline }: { headline: string }) {
  const { authStore, signInService, linkService } = useServices();
  const signInStatus = useStore(authStore, (state) => state.signInStatus);
  const { height, fontScale, hasLargeText } = useWindowLayout();
  const isCompact = height < COMPACT_WINDOW_HEIGHT || hasLargeText;

  return (
    <ScrollableContent>
      <View style={styles.introduction}>
        <FannedCovers size={isCompact ? COMPACT_COVER_SIZE : undefined} />
        <AppText
          role="heading"
          variant="headlineLarge"
          centered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={{ maxWidth: HEADLINE_MAX_WIDTH * Math.min(fontScale, BAR_MAX_FONT_SCALE) }}
        >
          {headline}
        </AppText>
        <View style={styles.benefits}>
          {BENEFITS.map(({ icon, text }) => (
            <View key={text} style={styles.benefit}>
              <IconContainer icon={icon} />
              <AppText style={styles.benefitText}>{text}</AppText>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.actions}>
        {signInStatus === 'failed' && (
          <InlineBanner kind="error" message="Sign-in failed, try again" style={styles.banner} />
        )}
        <RoundedButton
          label="Sign in"
          size="large"
          busy={signInStatus === 'pending'}
          onPress={signInService.signIn}
        />
        <RoundedButton
          label="Manage account"
          variant="text"
          icon={ExternalLink}
          onPress={() => linkService.openStorePage('account')}
        />
        <AppText variant="labelMedium" color="contentSecondary" centered>
          Sign-in opens the store website in your browser.
        </AppText>
      </View>
    </ScrollableContent>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[20],
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing[12],
  },
  benefits: { maxWidth: '100%', gap: spacing[12], paddingTop: spacing[4] },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  benefitText: { flexShrink: 1 },
  actions: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    alignSelf: 'center',
    gap: spacing[6],
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing[4],
  },
  banner: { marginBottom: spacing[6] },
});
