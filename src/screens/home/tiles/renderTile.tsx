import type { ComponentType } from 'react';

import type { TileKey } from '@/core/menu/menuLayout';

import { ArtistNewsTile } from './ArtistNewsTile';
import { CarryOverTile } from './CarryOverTile';
import { LibraryTile } from './LibraryTile';
import { PlaylistsTile } from './PlaylistsTile';
import { PurchasesTile } from './PurchasesTile';
import { SettingsTile } from './SettingsTile';

/** Each tile subscribes to its own data, so that a change renders only that tile. */
const TILE_COMPONENTS: Record<TileKey, ComponentType> = {
  purchases: PurchasesTile,
  library: LibraryTile,
  playlists: PlaylistsTile,
  artistNews: ArtistNewsTile,
  carryOver: CarryOverTile,
  settings: SettingsTile,
};

export function renderTile(tileKey: TileKey) {
  const Tile = TILE_COMPONENTS[tileKey];
  return <Tile />;
}
