import type { TestApp } from './launchTestApp';

export function getSnackbarText({ snackbarStore }: TestApp) {
  return snackbarStore.getState().message?.text;
}
