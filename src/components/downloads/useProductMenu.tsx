import { useCallback, useState } from 'react';

import { ProductMenu } from './ProductMenu';

/** One menu for all rows of a list. The screen renders `menu` outside the list. */
export function useProductMenu() {
  const [state, setState] = useState<{ productId: string; visible: boolean }>();
  const openMenu = useCallback((productId: string) => setState({ productId, visible: true }), []);
  const menu = state && (
    <ProductMenu {...state} onClose={() => setState({ ...state, visible: false })} />
  );
  return { openMenu, menu };
}
