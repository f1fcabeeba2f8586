import { StyleSheet, View } from 'react-native';
import { radii, type Tone } from '../../config/theme';
import { useTheme } from '../../hooks/theme/useTheme';
import Icon, { type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; shape?: 'square' | 'circle' };

export const TILE_SHAPES = {
  square: { width: 40, height: 40, borderRadius: radii.control },
  circle: { width: 36, height: 36, borderRadius: radii.pill },
};

export default function IconTile({
  icon,
  tone = 'neutral',
  shape = 'square',
}: Props) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.tile,
        TILE_SHAPES[shape],
        { backgroundColor: colors[`${tone}Soft`] },
      ]}
    >
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
