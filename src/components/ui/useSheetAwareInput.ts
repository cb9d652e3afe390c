import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { SheetPhaseContext } from './SheetPhaseProvider';
import { useOptimisticText } from './useOptimisticText';

export interface ControlledInputProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  ref?: RefObject<TextInput | null>;
}

/** Returns `TextInput` props that work both on a screen and inside a `ModalSheet`. */
export function useSheetAwareInput({
  autoFocus,
  ref,
  ...props
}: ControlledInputProps): ControlledInputProps {
  const { text, addPendingText } = useOptimisticText(props.value);
  const enclosingSheet = useBottomSheetInternal(true);
  const sheetPhase = useContext(SheetPhaseContext);
  const fallbackRef = useRef<TextInput>(null);
  const inputRef = ref ?? fallbackRef;

  // Focus waits for the opening animation, during which the input is still off screen.
  useEffect(() => {
    if (autoFocus && sheetPhase === 'open') inputRef.current?.focus();
  }, [autoFocus, sheetPhase, inputRef]);

  // A sheet avoids the keyboard only while one of its inputs is registered as the keyboard target.
  function setKeyboardTarget(target: number | undefined) {
    const keyboardState = enclosingSheet?.animatedKeyboardState;
    keyboardState?.set({ ...keyboardState.get(), target });
  }

  return {
    ...props,
    ref: inputRef,
    value: text,
    onChangeText: (nextText) => {
      addPendingText(nextText);
      props.onChangeText(nextText);
    },
    onFocus: (event) => {
      setKeyboardTarget(event.nativeEvent.target);
      props.onFocus?.(event);
    },
    onBlur: (event) => {
      setKeyboardTarget(undefined);
      props.onBlur?.(event);
    },
  };
}
