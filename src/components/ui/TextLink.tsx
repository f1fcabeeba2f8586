import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, type ColorName } from '../../config/theme';
import Text from './Text';
import Touchable from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  /** `link` is for a destination outside the app. */
  role?: 'button' | 'link';
  size?: 'regular' | 'compact';
  color?: ColorName;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export default function TextLink({
  label,
  onPress,
  role = 'button',
  size = 'regular',
  color = 'text',
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: Props) {
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      <Text
        variant={size === 'regular' ? 'bodyStrong' : 'label'}
        color={isDisabled ? 'textMuted' : color}
        align="center"
        style={!isDisabled && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});
