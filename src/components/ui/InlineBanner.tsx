import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LabeledAction } from './LabeledAction';
import { MessageBar } from './MessageBar';

const APPEARANCE_BY_KIND = {
  neutral: { icon: Info, containerColor: 'containerHigh', contentColor: 'contentPrimary' },
  error: { icon: CircleAlert, containerColor: 'errorContainer', contentColor: 'errorContent' },
} as const;

interface InlineBannerProps {
  message: string;
  kind?: keyof typeof APPEARANCE_BY_KIND;
  icon?: LucideIcon;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

export function InlineBanner({ kind = 'neutral', icon, ...barProps }: InlineBannerProps) {
  const appearance = APPEARANCE_BY_KIND[kind];
  return <MessageBar {...barProps} {...appearance} icon={icon ?? appearance.icon} />;
}
