import { useServices } from './useServices';

export function useSetPlayerView() {
  return useServices().playerViewStore.getState().setPlayerView;
}
