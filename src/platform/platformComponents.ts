import type { ComponentType } from 'react';
import type { RefreshControlProps, StyleProp, ViewStyle } from 'react-native';

/** A vertical gradient. It takes no children and needs a non-zero size. */
export interface GradientProps {
  colors: string[];
  locations?: number[];
  style?: StyleProp<ViewStyle>;
}

/** An image that covers its bounds. Remote images are cached on disk. */
export interface CachedImageProps {
  uri: string;
  style?: StyleProp<ViewStyle>;
  onError?: () => void;
}

export interface PlatformComponents {
  Gradient: ComponentType<GradientProps>;
  CachedImage: ComponentType<CachedImageProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
}
