import { radius as radii, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

type Props = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

/** A blank in the shape of something that is loading. */
export function Skeleton({
  width = '100%',
  height = space.lg,
  radius = radii.small,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }, style]}
    />
  );
}
