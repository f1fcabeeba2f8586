import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { useTheme } from '../../hooks/theme/useTheme';
import Icon, { type IconName } from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

type Props = {
  label: string;
  icon: IconName;
  isSelected: boolean;
  isBusy?: boolean;
  onPress(): void;
};

export default function LocationModeButton({
  label,
  icon,
  isSelected,
  isBusy = false,
  onPress,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      // The same as `aria-selected` on a phone; a browser forbids that on a button.
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={[styles.button, isSelected && styles.selected]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.text} aria-hidden />
      ) : (
        <Icon name={icon} size={18} />
      )}
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      padding: spacing.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft,
    },
    label: { flexShrink: 1 },
  }),
);
