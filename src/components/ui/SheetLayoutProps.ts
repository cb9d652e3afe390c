import type { ReactNode } from 'react';

export interface SheetLayoutProps {
  onClose: () => void;
  /**
   * A fixed fraction of the window height, for `children` that include their own scrolling list.
   * Without it, the sheet fits its content and scrolls when that is taller than the window.
   */
  heightRatio?: number;
  children: ReactNode;
}
