import { useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { CachedImageProps } from '@/platform/platformComponents';

import { switchStore } from './switchStore';

const UNDECODABLE_IMAGE_URI = 'data:,';

/**
 * Behaves as a phone with an empty image cache: offline, a remote image fails unless it is already
 * on screen. The artwork of device tracks, which `storeUrl` serves, counts as local.
 */
export function createCachedImage(storeUrl: string): ComponentType<CachedImageProps> {
  return function CachedImage({ uri, style, onError }) {
    const [loadedUri, setLoadedUri] = useState<string>();
    const isOffline = useStore(switchStore, ({ connection }) => connection === 'offline');
    const needsNetwork = uri.startsWith('http') && !uri.startsWith(storeUrl) && uri !== loadedUri;

    return (
      <View style={style}>
        <img
          className="platform-fill"
          alt=""
          src={isOffline && needsNetwork ? UNDECODABLE_IMAGE_URI : uri}
          onLoad={() => setLoadedUri(uri)}
          onError={() => onError?.()}
        />
      </View>
    );
  };
}
