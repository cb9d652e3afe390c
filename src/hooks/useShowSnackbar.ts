import { useServices } from './useServices';

export function useShowSnackbar() {
  return useServices().snackbarStore.getState().showSnackbar;
}
