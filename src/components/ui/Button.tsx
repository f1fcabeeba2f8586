import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, sizes, spacing, type ColorName } from '../../config/theme';
import { useTheme } from '../../hooks/theme/useTheme';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

type Variant = 'primary' | 'secondary' | 'inverse' | 'danger';

type Props = {
  label: string;
  onPress(): void;
  variant?: Variant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

type Palette = { fill: ColorName; border: ColorName; content: ColorName };

const PALETTES: Record<Variant | 'disabled', Palette> = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surface', border: 'border', content: 'text' },
  inverse: { fill: 'inverse', border: 'inverse', content: 'onInverse' },
  danger: { fill: 'danger', border: 'danger', content: 'onInverse' },
  disabled: { fill: 'border', border: 'border', content: 'textMuted' },
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  'aria-label': ariaLabel = label,
  style,
}: Props) {
  const { colors } = useTheme();
  const { fill, border, content } = PALETTES[isDisabled ? 'disabled' : variant];
  // Without an icon to replace, the spinner covers the label, so the width stays.
  const isLabelCovered = isBusy && !icon && !trailingIcon;

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && (
        <ActivityIndicator
          color={colors[content]}
          aria-hidden
          style={isLabelCovered && StyleSheet.absoluteFill}
        />
      )}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <Text
        variant={size === 'regular' ? 'button' : 'bodyStrong'}
        color={content}
        align="center"
        style={[styles.label, isLabelCovered && styles.coveredLabel]}
      >
        {label}
      </Text>
      {trailingIcon && !isBusy && <Icon name={trailingIcon} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.button },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
  coveredLabel: { opacity: 0 },
});
