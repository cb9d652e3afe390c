import type { Config } from '../config.ts';
import type { ImageSize } from '../media/fileStorage.ts';

export function getProductStoreUrl(config: Config, productId: string): string {
  return `${config.storeUrl}/products/${productId}`;
}

export function getArtistStoreUrl(config: Config, artistId: string): string {
  return `${config.storeUrl}/artists/${artistId}`;
}

export function getImageUrl(
  config: Config,
  digest: string | null,
  size: ImageSize,
): string | undefined {
  return digest === null ? undefined : `${config.publicUrl}/images/${digest}/${size}.jpg`;
}
