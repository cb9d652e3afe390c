import type { Page } from '@playwright/test';

import { tapButton } from './controls';

export function openHomeTile(page: Page, title: string) {
  return tapButton(page, new RegExp(`^${title}`));
}
