import { StyleSheet, View } from 'react-native';
import type { ReportCategory } from '../../api/generated';
import { CATEGORY_METADATA } from '../../config/categories';
import { spacing } from '../../config/theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

type Props = { category: ReportCategory };

export default function CategoryLabel({ category }: Props) {
  const { label, icon } = CATEGORY_METADATA[category];

  return (
    <View style={styles.category}>
      <Icon name={icon} size={15} color="textMuted" />
      <Text variant="captionStrong" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  category: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
