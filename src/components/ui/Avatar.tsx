import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';

import { radii, sizes } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { AppText } from './AppText';
import { useControlColors } from './controlColors';
import { IconContainer } from './IconContainer';

interface AvatarProps {
  /** Absent for a guest. */
  name?: string | null;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps) {
  const { containerStyle, contentColor } = useControlColors('tonal');
  // Array.from splits by code point, which keeps a surrogate pair intact.
  const [initial] = Array.from(name?.trim() ?? '');
  if (!initial) {
    return (
      <IconContainer
        icon={User}
        variant="outlined"
        size={size}
        iconSize={sizes.iconRow}
        radius="full"
      />
    );
  }

  const shapeStyle = { width: size, height: size, borderRadius: radii.full };
  return (
    <View aria-hidden style={[layoutStyles.centerChildren, shapeStyle, containerStyle]}>
      <AppText variant="titleLarge" color={contentColor} allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}
