import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { InlineAction } from './InlineAction';
import type { LabeledAction } from './LabeledAction';
import { useAnnouncement } from './useAnnouncement';

interface MessageBarProps {
  message: string;
  icon: LucideIcon;
  containerColor: ColorToken;
  contentColor: ColorToken;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

/** The layout and screen reader announcement shared by `InlineBanner` and `Snackbar`. */
export function MessageBar({
  message,
  icon,
  containerColor,
  contentColor,
  action,
  style,
}: MessageBarProps) {
  const { colors } = useTheme();
  useAnnouncement(message);

  return (
    <View style={[styles.bar, { backgroundColor: colors[containerColor] }, style]}>
      <Icon icon={icon} size={sizes.iconSmall} color={contentColor} />
      <AppText role="alert" variant="labelLarge" color={contentColor} style={layoutStyles.fill}>
        {message}
      </AppText>
      {action && <InlineAction {...action} color={contentColor} underlined />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[10],
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing[14],
    paddingVertical: spacing[10],
    borderRadius: radii.large,
  },
});
