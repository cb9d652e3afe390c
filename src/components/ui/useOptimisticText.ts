import { useState } from 'react';

/**
 * A `value` passed into a sheet's portal arrives one render late, and an input that is reset to
 * an old value in between drops keystrokes. This returns the typed text until `value` includes it.
 */
export function useOptimisticText(value: string) {
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    const confirmedIndex = pendingTexts.lastIndexOf(value);
    const isSetByCaller = confirmedIndex === -1;
    setPreviousValue(value);
    setPendingTexts(isSetByCaller ? [] : pendingTexts.slice(confirmedIndex + 1));
  }

  return {
    text: pendingTexts.at(-1) ?? value,
    addPendingText: (text: string) => setPendingTexts((texts) => [...texts, text]),
  };
}
