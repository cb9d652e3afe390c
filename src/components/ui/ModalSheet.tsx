import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { AppText } from './AppText';
import { PhoneSheet } from './PhoneSheet';
import type { SheetLayoutProps } from './SheetLayoutProps';
import { TabletDialog } from './TabletDialog';

export interface SheetProps {
  visible: boolean;
  /** Called when the user dismisses the sheet. It must set `visible` to false. */
  onClose: () => void;
  /** The heading and accessibility label. */
  title: string;
}

interface ModalSheetProps extends SheetProps, SheetLayoutProps {
  /** Replaces the visible `title`. */
  header?: ReactNode;
}

export function ModalSheet({
  visible,
  onClose,
  title,
  header,
  heightRatio,
  children,
}: ModalSheetProps) {
  const { isTablet } = useWindowLayout();
  if (!visible) return null;

  const SheetLayout = isTablet ? TabletDialog : PhoneSheet;
  return (
    <SheetLayout onClose={onClose} heightRatio={heightRatio}>
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={heightRatio !== undefined && layoutStyles.fill}
      >
        {header ?? (
          <AppText role="heading" variant="headlineSmall" style={styles.title}>
            {title}
          </AppText>
        )}
        {children}
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing[4],
    paddingBottom: spacing[8],
  },
});
