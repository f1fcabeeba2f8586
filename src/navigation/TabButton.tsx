import { Platform, StyleSheet, View } from 'react-native';
import Icon, { type IconName } from '../components/ui/Icon';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import { radii, spacing } from '../config/theme';
import { createThemedStyles } from '../hooks/theme/createThemedStyles';
import { formatCompactCount } from '../utils/formatQuantity';

type Props = {
  label: string;
  icon: IconName;
  selectedIcon?: IconName;
  isSelected?: boolean;
  isPrimary?: boolean;
  /** Shown unless `count` is 0. Screen readers say it, then `description`. */
  badge?: { count: number; description: string };
  onPress(): void;
};

/** The largest scale at which four labels fit on a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.15;

export default function TabButton({
  label,
  icon,
  selectedIcon = icon,
  isSelected = false,
  isPrimary = false,
  badge,
  onPress,
}: Props) {
  const styles = useStyles();
  const hasBadge = badge !== undefined && badge.count > 0;
  const color = isSelected ? 'text' : 'textMuted';

  return (
    <Touchable
      // iOS has no trait for a tab, so VoiceOver would announce no role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={
        hasBadge ? `${label}, ${badge.count} ${badge.description}` : label
      }
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.iconFrame, isPrimary && styles.primaryIconFrame]}>
        <Icon
          name={isSelected ? selectedIcon : icon}
          size={24}
          color={isPrimary ? 'onPrimary' : color}
        />
        {hasBadge && (
          <View style={styles.badge}>
            <Text
              variant="badge"
              color="onInverse"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {formatCompactCount(badge.count)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="footnoteStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      flex: 1,
      alignItems: 'center',
      gap: 3,
      paddingVertical: spacing.sm,
    },
    iconFrame: {
      width: 52,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.media,
    },
    primaryIconFrame: { backgroundColor: colors.primary },
    badge: {
      position: 'absolute',
      top: -2,
      right: 2,
      minWidth: 18,
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      paddingVertical: 2,
      borderRadius: radii.pill,
      backgroundColor: colors.danger,
    },
  }),
);
