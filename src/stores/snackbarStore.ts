import { createStore } from 'zustand/vanilla';

interface SnackbarMessage {
  text: string;
  kind: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  message: SnackbarMessage | undefined;
  /** Replaces the message that is showing. */
  showSnackbar(message: SnackbarMessage): void;
  dismissSnackbar(): void;
}

export function createSnackbarStore() {
  return createStore<SnackbarState>((set) => ({
    message: undefined,
    showSnackbar: (message) => set({ message }),
    dismissSnackbar: () => set({ message: undefined }),
  }));
}
