import { View } from 'react-native';

import type { GradientProps } from '@/platform/platformComponents';

export function Gradient({ colors, locations, style }: GradientProps) {
  const colorStops = colors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });
  const backgroundImage = `linear-gradient(${colorStops.join()})`;

  return (
    <View style={style}>
      <div className="platform-fill" style={{ backgroundImage }} />
    </View>
  );
}
