import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/dimensions';

import { AppText } from './AppText';
import { InlineAction } from './InlineAction';
import type { LabeledAction } from './LabeledAction';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  variant?: 'titleLarge' | 'overline';
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  subtitle,
  variant = 'titleLarge',
  action,
  style,
}: SectionHeaderProps) {
  const titleColor = variant === 'overline' ? 'contentSecondary' : 'contentPrimary';
  return (
    <View style={[styles.header, style]}>
      <View style={styles.titles}>
        <AppText role="heading" variant={variant} color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color="contentSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action && <InlineAction {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing[20],
    paddingBottom: spacing[10],
  },
  titles: { flex: 1, gap: spacing[2] },
});
