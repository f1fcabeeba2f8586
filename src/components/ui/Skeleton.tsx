import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii } from '../../config/theme';
import { useTheme } from '../../hooks/theme/useTheme';

type Props = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export default function Skeleton({
  width = '100%',
  height = 12,
  radius = radii.control,
  style,
}: Props) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        style,
      ]}
    />
  );
}
