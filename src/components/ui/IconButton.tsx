import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities, radii, shadows, sizes } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { useTheme } from '../../hooks/theme/useTheme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `outlined` sits beside a Button, `floating` on a map, `overlay` on media. */
  variant?: 'plain' | 'muted' | 'primary' | 'outlined' | 'floating' | 'overlay';
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

const OVERLAY_SIZE = 32;
const CONTENT_COLORS = {
  plain: 'text',
  muted: 'text',
  primary: 'onPrimary',
  outlined: 'text',
  floating: 'text',
  overlay: 'onMedia',
} as const;

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
  isBusy = false,
  style,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  const isOverlay = variant === 'overlay';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isOverlay ? (sizes.touchTarget - OVERLAY_SIZE) / 2 : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon name={icon} size={isOverlay ? 20 : 24} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    plain: {},
    muted: { backgroundColor: colors.surfaceMuted },
    primary: { backgroundColor: colors.primary },
    outlined: {
      width: sizes.button,
      height: sizes.button,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
    overlay: {
      width: OVERLAY_SIZE,
      height: OVERLAY_SIZE,
      backgroundColor: colors.mediaScrim,
    },
    disabled: { opacity: opacities.disabled },
  }),
);
