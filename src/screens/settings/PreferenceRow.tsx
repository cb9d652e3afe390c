import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconContainer } from '@/components/ui/IconContainer';
import { PressableRow } from '@/components/ui/PressableRow';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { usePlatform } from '@/hooks/usePlatform';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

interface RowContent {
  icon: LucideIcon;
  label: string;
  description?: string;
}

interface PreferenceRowProps
  extends RowContent, Pick<PressableProps, 'role' | 'aria-checked' | 'disabled'> {
  onPress: () => void;
  destructive?: boolean;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

const ROW_APPEARANCES = {
  normal: { iconVariant: 'neutral', labelColor: 'contentPrimary' },
  destructive: { iconVariant: 'destructive', labelColor: 'errorContent' },
  disabled: { iconVariant: 'muted', labelColor: 'contentSecondary' },
} as const;

export function PreferenceRow({
  icon,
  label,
  description,
  destructive,
  children,
  ...pressableProps
}: PreferenceRowProps) {
  const enabledAppearance = destructive ? 'destructive' : 'normal';
  const { iconVariant, labelColor } =
    ROW_APPEARANCES[pressableProps.disabled ? 'disabled' : enabledAppearance];

  return (
    <PressableRow
      minHeight={sizes.settingsRow - sizes.border}
      horizontalPadding={spacing[12]}
      {...pressableProps}
    >
      <IconContainer icon={icon} variant={iconVariant} />
      <View style={layoutStyles.fill}>
        <AppText variant="titleSmall" color={labelColor}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="labelMedium" color="contentSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
    </PressableRow>
  );
}

interface NavigationRowProps extends Omit<RowContent, 'description'> {
  value?: string;
  onPress: () => void;
}

export function NavigationRow({ value, ...rowProps }: NavigationRowProps) {
  const { hasLargeText } = useWindowLayout();
  return (
    <PreferenceRow {...rowProps} description={hasLargeText ? value : undefined}>
      {value && !hasLargeText ? <AppText color="contentSecondary">{value}</AppText> : null}
      <Icon icon={ChevronRight} size={sizes.iconSmall} color="contentSecondary" />
    </PreferenceRow>
  );
}

interface SwitchRowProps extends RowContent {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...content }: SwitchRowProps) {
  const { haptics } = usePlatform();

  function toggleValue() {
    haptics.trigger('light');
    onValueChange(!value);
  }

  return (
    <PreferenceRow {...content} role="switch" aria-checked={value} onPress={toggleValue}>
      <SwitchIndicator value={value} />
    </PreferenceRow>
  );
}
