export function AddToPlaylistSheet(_props: { trackIds: string[]; onClose: () => void }) {
  return null;
}
