import { startOfToday } from 'date-fns/startOfToday';
import { subDays } from 'date-fns/subDays';

import type { DeviceAudioItem, DeviceLibrary, MusicPermission } from '@/platform/deviceLibrary';

import { DEMO_DEVICE_TRACKS, type DemoDeviceTrack } from '../catalog/deviceTracks';
import { generateDeviceTracks } from './generateDeviceTracks';
import { showSystemDialog } from './showSystemDialog';
import { switchStore, updateSwitches } from './switchStore';

/** The demo tracks, whose files the storefront at `storeUrl` serves. */
export function createDeviceLibrary(storeUrl: string): DeviceLibrary {
  return {
    getPermission: async () => getPermission(),
    requestPermission,
    openPermissionSettings,
    async queryAudioItems() {
      if (getPermission() !== 'granted') {
        return [];
      }
      const extraTracks = generateDeviceTracks(switchStore.getState().extraDeviceTrackCount);
      return [...DEMO_DEVICE_TRACKS, ...extraTracks].map((track) =>
        convertToAudioItem(track, storeUrl),
      );
    },
    readEmbeddedLyrics: async (item) =>
      DEMO_DEVICE_TRACKS.find(({ id }) => id === item.id)?.lyricsText,
    findSiblingLyricsFile: async () => undefined,
  };
}

function getPermission(): MusicPermission {
  return switchStore.getState().musicPermission;
}

/** As on Android, the second refusal blocks further requests. */
async function requestPermission(): Promise<MusicPermission> {
  const permission = getPermission();
  if (permission === 'granted' || permission === 'blocked') {
    return permission;
  }
  const action = await showSystemDialog({
    title: 'Allow Otodana to access your music?',
    message: 'Otodana plays the music on this phone alongside your purchases.',
    actions: ['Allow', "Don't allow"],
  });
  const permissionAfterRefusal = permission === 'denied' ? 'blocked' : 'denied';
  updateSwitches({ musicPermission: action === 'Allow' ? 'granted' : permissionAfterRefusal });
  return getPermission();
}

async function openPermissionSettings(): Promise<void> {
  const action = await showSystemDialog({
    title: 'Phone settings',
    message: 'Let Otodana access your music?',
    actions: ['Allow', 'Close'],
  });
  if (action === 'Allow') {
    updateSwitches({ musicPermission: 'granted' });
  }
}

function convertToAudioItem(track: DemoDeviceTrack, storeUrl: string): DeviceAudioItem {
  const { addedDaysAgo, audioPath, coverPath, lyricsText, ...tags } = track;
  return {
    ...tags,
    // Demo tracks share audio files, and a player ignores a source with an unchanged URI.
    uri: `${storeUrl}${audioPath}?track=${track.id}`,
    artworkUri: coverPath && storeUrl + coverPath,
    addedAt: subDays(startOfToday(), addedDaysAgo).getTime(),
  };
}
