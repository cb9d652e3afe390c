import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { AppText } from './AppText';
import type { LabeledAction } from './LabeledAction';
import { RecordSleeve } from './RecordSleeve';
import { RoundedButton } from './RoundedButton';

/** In a lower window, or with large text, the illustration would push the button out of view. */
const ILLUSTRATION_MIN_WINDOW_HEIGHT = 660;

interface StatusViewProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: LabeledAction & { icon?: LucideIcon };
  kind?: 'empty' | 'error';
}

/** Does not scroll: render it as a list's empty component or inside `ScrollableContent`. */
export function StatusView({ icon, title, message, action, kind = 'empty' }: StatusViewProps) {
  const { height, hasLargeText } = useWindowLayout();
  const hasIllustration = height >= ILLUSTRATION_MIN_WINDOW_HEIGHT && !hasLargeText;
  return (
    <View style={[layoutStyles.centerChildren, styles.container]}>
      {hasIllustration && (
        <RecordSleeve icon={icon} variant={kind === 'error' ? 'destructive' : 'tonal'} />
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="headlineSmall" centered>
          {title}
        </AppText>
        {message ? (
          <AppText color="contentSecondary" centered>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <RoundedButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    gap: spacing[24],
    paddingHorizontal: spacing[32],
    paddingTop: spacing[24],
    paddingBottom: spacing[40],
  },
  texts: { width: '100%', maxWidth: 300, gap: spacing[8] },
});
