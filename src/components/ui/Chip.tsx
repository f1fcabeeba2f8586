import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  'aria-label'?: string;
};

const CHIP_HEIGHT = 36;

export default function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  'aria-label': ariaLabel = label,
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'onInverse' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    // Padding rather than hitSlop, which stops at the parent's edge.
    target: {
      maxWidth: '100%',
      paddingVertical: (sizes.touchTarget - CHIP_HEIGHT) / 2,
    },
    chip: {
      minHeight: CHIP_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.inverse, backgroundColor: colors.inverse },
    label: { flexShrink: 1 },
  }),
);
