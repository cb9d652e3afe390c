import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useReducer, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/theme/layoutStyles';

/** A sheet adds 1 when it opens and -1 when it closes. */
export const OpenSheetCountContext = createContext<(delta: number) => void>(() => {});

/** Draws sheets above `children`, which screen readers skip while one is open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openSheetCount, addToCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );

  return (
    <OpenSheetCountContext value={addToCount}>
      <BottomSheetModalProvider>
        {/* A flattened view would be created, and its children moved, on each change. */}
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={layoutStyles.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}
