import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/dimensions';

import { AppText } from './AppText';
import type { LabeledAction } from './LabeledAction';
import { ModalSheet, type SheetProps } from './ModalSheet';
import { RoundedButton } from './RoundedButton';

interface ConfirmationSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  confirmVariant?: 'destructive' | 'filled';
  confirmDisabled?: boolean;
  /** A second choice, between the confirm button and Cancel. */
  secondaryAction?: LabeledAction;
  cancelLabel?: string;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  onConfirm,
  confirmVariant = 'destructive',
  confirmDisabled,
  secondaryAction,
  cancelLabel = 'Cancel',
  ...sheetProps
}: ConfirmationSheetProps) {
  function selectAction(runAction: () => void) {
    sheetProps.onClose();
    runAction();
  }

  return (
    <ModalSheet {...sheetProps}>
      <View style={styles.body}>
        <AppText color="contentSecondary" style={styles.message}>
          {message}
        </AppText>
        <RoundedButton
          label={confirmLabel}
          variant={confirmVariant}
          disabled={confirmDisabled}
          onPress={() => selectAction(onConfirm)}
        />
        {secondaryAction && (
          <RoundedButton
            label={secondaryAction.label}
            variant="tonal"
            onPress={() => selectAction(secondaryAction.onPress)}
          />
        )}
        <RoundedButton label={cancelLabel} variant="outlined" onPress={sheetProps.onClose} />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing[10], paddingHorizontal: spacing.screenMargin, paddingBottom: spacing[8] },
  message: { marginBottom: spacing[10] },
});
