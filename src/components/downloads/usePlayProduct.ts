import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';

/** Returns the function that plays a product's downloaded tracks, or opens its video clip. */
export function usePlayProduct(productId: string): () => void {
  const { authStore, downloadStore, playbackController } = useServices();
  const navigation = useAppNavigation();

  return () => {
    const download = downloadStore.getState().products.get(productId);
    if (!download) return;
    if (!authStore.getState().member) return navigation.navigate('SignIn');

    const tracks = download.tracks.filter(({ id }) => download.files.has(id));
    const clip = tracks.find(({ quality }) => quality === 'video');
    if (clip) return navigation.navigate('Video', { trackId: clip.id });
    playbackController.playTracks({
      trackIds: tracks.map(({ id }) => id),
      source: { kind: 'purchases', title: download.product.title },
    });
  };
}
