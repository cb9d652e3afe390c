import type { Page } from '@playwright/test';

/** Inverts one byte in the middle of the product's first container. */
export function corruptDownload(page: Page, productId: string) {
  return page.evaluate(async (id) => {
    const { downloadStore, platform } = preview.services;
    const [{ path }] = downloadStore.getState().products.get(id).files.values();
    const response = await fetch(platform.documentStorage.getUri(path));
    const bytes = new Uint8Array(await response.arrayBuffer());
    bytes[Math.floor(bytes.length / 2)] ^= 0xff;
    await platform.documentStorage.writeFile(path, bytes);
  }, productId);
}
