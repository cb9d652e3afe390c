import { coalesceCalls } from '@/core/async/coalesceCalls';
import { getDeviceTrackIdPrefix } from '@/core/library/deviceTrackId';
import type { DeviceTrack } from '@/core/library/track';
import type { MusicPermission } from '@/platform/deviceLibrary';
import type { ServiceContext } from '@/services/serviceContext';
import { type LibraryState } from '@/stores/libraryStore';
import { observeStore } from '@/stores/observeStore';

import { convertToDeviceTrack } from './convertToDeviceTrack';
import { observeStoreTracks } from './observeStoreTracks';
import { reuseEqualTrack } from './reuseEqualTrack';

/** Outside a request, Android reports a refusal as `undetermined`, so the last answer stands. */
function resolvePermission(reported: MusicPermission, previous: MusicPermission): MusicPermission {
  return reported === 'undetermined' && previous !== 'granted' ? previous : reported;
}

export function createLibraryService(context: ServiceContext) {
  const { downloadStore, environmentStore, libraryStore, snackbarStore } = context;
  const { deviceLibrary, systemDeviceId } = context.platform;
  const idPrefix = getDeviceTrackIdPrefix(systemDeviceId);

  /** Skips an unchanged value, so that a rescan that finds no change notifies no subscriber. */
  function setField<Key extends keyof LibraryState>(key: Key, value: LibraryState[Key]): void {
    if (libraryStore.getState()[key] !== value) libraryStore.setState({ [key]: value });
  }

  async function queryDeviceTracks(): Promise<DeviceTrack[]> {
    const reported = await deviceLibrary.getPermission();
    const permission = resolvePermission(reported, libraryStore.getState().musicPermission);
    setPermission(permission);
    const items = permission === 'granted' ? await deviceLibrary.queryAudioItems() : [];
    const library = libraryStore.getState();
    return items.map((item) => reuseEqualTrack(library, convertToDeviceTrack(item, idPrefix)));
  }

  function setPermission(permission: MusicPermission): void {
    if (permission === libraryStore.getState().musicPermission) return;
    if (permission === 'granted') setField('deviceQueryStatus', 'pending');
    setField('musicPermission', permission);
  }

  /** Reports a failure in the store, and keeps the tracks of the last successful scan. */
  const scanDevice = coalesceCalls(async () => {
    const deviceTracks = await queryDeviceTracks().catch(() => undefined);
    libraryStore.getState().updateSources({ deviceTracks });
    setField('deviceQueryStatus', deviceTracks ? 'succeeded' : 'failed');
  });

  async function runPermissionAction(action: () => Promise<void>): Promise<void> {
    try {
      await action();
    } catch {
      const text = "Couldn't change music access. Try your phone's settings";
      snackbarStore.getState().showSnackbar({ kind: 'error', text });
    }
    await scanDevice();
  }

  /** Shows the system's dialog, or the system settings when it no longer shows one. */
  function requestMusicAccess(): Promise<void> {
    return runPermissionAction(async () => {
      const wasBlocked = libraryStore.getState().musicPermission === 'blocked';
      // A saved `blocked` can come from another phone's backup, so the request is always made.
      const permission = await deviceLibrary.requestPermission();
      setPermission(permission);
      if (wasBlocked && permission === 'blocked') await deviceLibrary.openPermissionSettings();
    });
  }

  function openPermissionSettings(): Promise<void> {
    return runPermissionAction(() => deviceLibrary.openPermissionSettings());
  }

  function start(): void {
    observeStoreTracks(context);
    environmentStore.subscribe(({ isForeground }, previousState) => {
      if (isForeground && !previousState.isForeground) void scanDevice();
    });
    void scanDevice().then(() =>
      observeStore(
        downloadStore,
        (state) => state.isLoaded,
        (isLoaded) => setField('isLoaded', isLoaded),
      ),
    );
  }

  return { start, scanDevice, requestMusicAccess, openPermissionSettings };
}
