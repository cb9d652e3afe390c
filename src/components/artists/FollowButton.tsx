import type { StyleProp, ViewStyle } from 'react-native';

export function FollowButton(_props: {
  artistId: string;
  size?: 'small' | 'medium';
  style?: StyleProp<ViewStyle>;
}) {
  return null;
}
