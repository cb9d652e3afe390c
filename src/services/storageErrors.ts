import type { ServiceContext } from './serviceContext';

const READ_ERROR_TEXT = "Couldn't open your saved data. Restart the app";
const WRITE_ERROR_TEXT = "Couldn't save your changes. Free up some storage";

export function reportReadError({ snackbarStore }: Pick<ServiceContext, 'snackbarStore'>): void {
  snackbarStore.getState().showSnackbar({ kind: 'error', text: READ_ERROR_TEXT });
}

export function reportWriteError({ snackbarStore }: Pick<ServiceContext, 'snackbarStore'>): void {
  snackbarStore.getState().showSnackbar({ kind: 'error', text: WRITE_ERROR_TEXT });
}
