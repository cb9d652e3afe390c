import { usePlatform } from '@/hooks/usePlatform';

/** Returns a press handler that triggers the light haptic effect and calls `command`. */
export function useHapticCommand(command: () => void): () => void {
  const { haptics } = usePlatform();
  return () => {
    haptics.trigger('light');
    command();
  };
}
