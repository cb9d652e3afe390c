import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns the last value seen in focus, so that a hidden screen derives nothing from a new one. */
export function useValueWhileFocused<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
