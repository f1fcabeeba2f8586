import {
  ActivityIndicator,
  StyleSheet,
  View,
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
  variant?: 'plain' | 'muted' | 'outlined' | 'floating' | 'overlay';
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

const SCRIM_SIZE = 36;
const CONTENT_COLORS = {
  plain: 'text',
  muted: 'text',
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
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isOverlay && <View style={styles.scrim} />}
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
    outlined: {
      width: sizes.button,
      height: 'auto',
      minHeight: sizes.button,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    floating: {
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    overlay: {},
    scrim: {
      position: 'absolute',
      borderRadius: radii.pill,
      width: SCRIM_SIZE,
      height: SCRIM_SIZE,
      backgroundColor: colors.mediaScrim,
    },
    disabled: { opacity: opacities.disabled },
  }),
);
