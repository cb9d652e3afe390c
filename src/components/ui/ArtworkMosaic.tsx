import { StyleSheet, View } from 'react-native';

import { Artwork } from './Artwork';
import { ArtworkFrame, type ArtworkFrameProps } from './ArtworkFrame';
import { ArtworkImage } from './ArtworkImage';

const CELL_COUNT = 4;

interface ArtworkMosaicProps extends ArtworkFrameProps {
  uris: readonly string[];
}

/** A 2 × 2 grid of the first four distinct `uris`; with fewer than four, only the first. */
export function ArtworkMosaic({ uris, ...frameProps }: ArtworkMosaicProps) {
  const cellUris = [...new Set(uris)].slice(0, CELL_COUNT);
  if (cellUris.length < CELL_COUNT) return <Artwork uri={cellUris[0]} {...frameProps} />;

  return (
    <ArtworkFrame {...frameProps}>
      <View style={styles.grid}>
        {cellUris.map((uri) => (
          <View key={uri} style={styles.cell}>
            <ArtworkImage uri={uri} />
          </View>
        ))}
      </View>
    </ArtworkFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', height: '50%' },
});
