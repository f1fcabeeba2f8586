import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities } from '../../config/theme';
import { ignoreDoubleTap } from './ignoreDoubleTap';

type Props = Omit<PressableProps, 'style' | 'onPressIn'> & {
  style?: StyleProp<ViewStyle>;
};

/** A `Pressable` with the button role and the app's pressed state. */
export default function Touchable({
  style,
  onPress,
  ...pressableProps
}: Props) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...ignoreDoubleTap(onPress)}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
