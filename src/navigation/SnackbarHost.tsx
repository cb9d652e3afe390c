import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Snackbar } from '@/components/ui/Snackbar';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';

const DURATIONS_MS = { info: 2_400, success: 2_400, error: 3_800, withAction: 5_000 };

export function SnackbarHost({ bottomOffset }: { bottomOffset: number }) {
  const { message, dismissSnackbar } = useStore(useServices().snackbarStore);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(
      dismissSnackbar,
      DURATIONS_MS[message.action ? 'withAction' : message.kind],
    );
    return () => clearTimeout(timer);
  }, [message, dismissSnackbar]);

  function handleActionPress() {
    dismissSnackbar();
    message?.action?.onPress();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      <View style={[styles.snackbar, { marginBottom: bottomOffset + spacing[8] }]}>
        {message && (
          <Snackbar
            key={message.text}
            message={message.text}
            kind={message.kind}
            action={message.action && { label: message.action.label, onPress: handleActionPress }}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  snackbar: { paddingHorizontal: spacing[16], pointerEvents: 'box-none' },
});
