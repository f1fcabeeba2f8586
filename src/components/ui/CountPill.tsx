import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { formatCompactCount } from '../../utils/formatQuantity';
import Text from './Text';

type Props = { count: number };

export default function CountPill({ count }: Props) {
  const styles = useStyles();

  return (
    <View style={styles.pill}>
      <Text variant="label" color="onInverse">
        {formatCompactCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    pill: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.inverse,
    },
  }),
);
