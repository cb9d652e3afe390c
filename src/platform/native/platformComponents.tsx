import FastImage from '@d11/react-native-fast-image';
import { RefreshControl, StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import type {
  CachedImageProps,
  GradientProps,
  PlatformComponents,
} from '@/platform/platformComponents';

function Gradient({ colors, locations, style }: GradientProps) {
  return <LinearGradient colors={colors} locations={locations} style={style} />;
}

function CachedImage({ uri, style, onError }: CachedImageProps) {
  return (
    <View style={[styles.imageBounds, style]}>
      <FastImage
        source={{ uri }}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
        onError={onError}
      />
    </View>
  );
}

export const platformComponents: PlatformComponents = { Gradient, CachedImage, RefreshControl };

const styles = StyleSheet.create({
  imageBounds: { overflow: 'hidden' },
});
