import { ArtworkFrame, type ArtworkFrameProps } from './ArtworkFrame';
import { ArtworkImage } from './ArtworkImage';

interface ArtworkProps extends ArtworkFrameProps {
  uri?: string | null;
}

export function Artwork({ uri, ...frameProps }: ArtworkProps) {
  return (
    <ArtworkFrame {...frameProps}>
      <ArtworkImage uri={uri} />
    </ArtworkFrame>
  );
}
