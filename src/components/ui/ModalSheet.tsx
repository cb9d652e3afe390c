import { useContext, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { AppText } from './AppText';
import { PhoneSheet } from './PhoneSheet';
import type { SheetLayoutProps } from './SheetLayoutProps';
import { SheetPhaseContext } from './SheetPhaseProvider';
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

/** Inert while the sheet closes, so that a double tap does not run an action twice. */
function DialogView(props: ViewProps) {
  const isClosing = useContext(SheetPhaseContext) === 'closing';
  return (
    <View
      role="dialog"
      // iOS would flatten the view, and lose `onAccessibilityEscape`.
      collapsable={false}
      aria-hidden={isClosing}
      pointerEvents={isClosing ? 'none' : 'auto'}
      {...props}
    />
  );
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
      <DialogView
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
      </DialogView>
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
