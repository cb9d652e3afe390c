import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { Artist } from '@/api/types';
import { getArtistThumbnailUri } from '@/components/artists/getArtistThumbnailUri';
import { StoreArtistListItem } from '@/components/artists/StoreArtistListItem';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';

/** A string is a section title. */
type Row = string | Artist;

interface StoreArtistListProps {
  /** A section without artists is omitted. */
  sections: { title: string; artists: Artist[] }[];
  highlight?: string;
  header?: ReactElement;
}

export function StoreArtistList({ sections, highlight, header }: StoreArtistListProps) {
  const rows = sections.flatMap<Row>(({ title, artists }) =>
    artists.length > 0 ? [title, ...artists] : [],
  );

  function renderRow({ item: row }: ListRenderItemInfo<Row>) {
    if (typeof row === 'string') return <SectionHeader title={row} />;
    return (
      <StoreArtistListItem
        id={row.id}
        name={row.name}
        imageUri={getArtistThumbnailUri(row)}
        highlight={highlight}
      />
    );
  }

  return (
    <ScreenList
      data={rows}
      ListHeaderComponent={header}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? `section:${row}` : row.id)}
      getItemType={(row) => typeof row}
    />
  );
}
