import { StyleSheet, View } from 'react-native';
import Icon, { type IconName } from '../components/ui/Icon';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import { radii, spacing } from '../config/theme';
import { createThemedStyles } from '../hooks/theme/createThemedStyles';

type Props = {
  label: string;
  icon: IconName;
  selectedIcon?: IconName;
  isSelected?: boolean;
  isPrimary?: boolean;
  unsentCount?: number;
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
  unsentCount = 0,
  onPress,
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-label={unsentCount > 0 ? `${label}, ${unsentCount} not sent` : label}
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
        {unsentCount > 0 && (
          <View style={styles.badge}>
            <Text
              variant="badge"
              color="onInverse"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {unsentCount}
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
