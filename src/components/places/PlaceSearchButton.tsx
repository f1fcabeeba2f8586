import { StyleSheet } from 'react-native';
import { radii, shadows, sizes, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { PLACE_SEARCH_LABEL } from './PlaceSearch';

type Props = { isCompact: boolean; onPress(): void };

export default function PlaceSearchButton({ isCompact, onPress }: Props) {
  const styles = useStyles();

  if (isCompact) {
    return (
      <IconButton
        icon="magnify"
        label={PLACE_SEARCH_LABEL}
        variant="floating"
        onPress={onPress}
        style={styles.iconButton}
      />
    );
  }

  return (
    <Touchable
      aria-label={PLACE_SEARCH_LABEL}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="magnify" size={22} color="textSecondary" />
      <Text color="textSecondary" numberOfLines={1} style={styles.label}>
        {PLACE_SEARCH_LABEL}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    label: { flex: 1 },
    iconButton: { alignSelf: 'flex-end' },
  }),
);
