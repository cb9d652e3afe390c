import { createContext, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

type SheetPhase = 'opening' | 'open' | 'closing';

export interface SheetPhaseHandle {
  setPhase: (phase: SheetPhase) => void;
}

/** Outside a sheet, the phase is always `open`. */
export const SheetPhaseContext = createContext<SheetPhase>('open');

interface SheetPhaseProviderProps {
  ref: Ref<SheetPhaseHandle>;
  children: ReactNode;
}

/** The phase is set through `ref`, because the portal of a closing sheet ignores new props. */
export function SheetPhaseProvider({ ref, children }: SheetPhaseProviderProps) {
  const [phase, setPhase] = useState<SheetPhase>('opening');
  useImperativeHandle(ref, () => ({ setPhase }), []);
  return <SheetPhaseContext value={phase}>{children}</SheetPhaseContext>;
}
