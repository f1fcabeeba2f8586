import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReportCategory } from '../../api/generated';
import { CATEGORY_METADATA, CATEGORY_VALUES } from '../../config/categories';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

type Props = {
  value: ReportCategory | undefined;
  onChange(category: ReportCategory): void;
};

/** Below this width, in points divided by the text scale, labels would break. */
const MIN_FOUR_COLUMN_WIDTH = 320;

export default function CategoryGrid({ value, onChange }: Props) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnStyle =
    width / fontScale < MIN_FOUR_COLUMN_WIDTH
      ? styles.halfWidth
      : styles.quarterWidth;

  return (
    <View role="radiogroup" aria-label="Category" style={styles.grid}>
      {CATEGORY_VALUES.map(category => {
        const { label, icon } = CATEGORY_METADATA[category];
        const isSelected = category === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={category}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            style={[styles.tile, columnStyle, isSelected && styles.selected]}
          >
            <Icon name={icon} size={26} color={color} />
            <Text
              variant="footnoteStrong"
              color={color}
              align="center"
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    tile: {
      flexGrow: 1,
      minHeight: 80,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.media,
    },
    label: { letterSpacing: -0.3 },
    quarterWidth: { flexBasis: '21%' },
    halfWidth: { flexBasis: '40%' },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
