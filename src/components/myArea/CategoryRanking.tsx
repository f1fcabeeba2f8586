import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CategoryCount } from '../../api/generated';
import { CATEGORY_METADATA } from '../../config/categories';
import { MAX_FONT_SCALE, radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { formatCompactCount, formatCount } from '../../utils/formatQuantity';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

type Props = {
  /** Largest first. */
  categories: CategoryCount[];
};

const MAX_CATEGORY_COUNT = 4;
/** Fits the longest label. A shared width keeps the bars comparable. */
const LABEL_WIDTH = 104;

export default function CategoryRanking({ categories }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const labelWidth = LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <Card style={styles.card}>
      {categories
        .slice(0, MAX_CATEGORY_COUNT)
        .map(({ category, reportCount }) => {
          const { icon, label } = CATEGORY_METADATA[category];
          const percent = (reportCount / categories[0].reportCount) * 100;
          return (
            <View
              key={category}
              accessible
              role="group"
              aria-label={`${label}, ${formatCount(reportCount, 'report')}`}
              style={styles.row}
            >
              <Icon name={icon} size={18} />
              <Text variant="captionStrong" style={{ width: labelWidth }}>
                {label}
              </Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${percent}%` }]} />
              </View>
              <Text variant="label" align="right" style={styles.count}>
                {formatCompactCount(reportCount)}
              </Text>
            </View>
          );
        })}
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: { gap: spacing.lg },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    track: { flex: 1 },
    bar: {
      height: 8,
      minWidth: 8,
      borderRadius: radii.pill,
      backgroundColor: colors.inverse,
    },
    count: { minWidth: 28 },
  }),
);
