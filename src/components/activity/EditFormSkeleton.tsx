import { StyleSheet, View } from 'react-native';
import { CATEGORY_VALUES } from '../../config/categories';
import { radii, sizes, spacing } from '../../config/theme';
import ListRowSkeleton from '../ui/ListRowSkeleton';
import Skeleton from '../ui/Skeleton';

export default function EditFormSkeleton() {
  return (
    <View style={styles.form}>
      <Skeleton width="30%" />
      <ListRowSkeleton />
      <Skeleton width="30%" />
      <View style={styles.grid}>
        {CATEGORY_VALUES.map(category => (
          <Skeleton
            key={category}
            width="21%"
            height={80}
            radius={radii.media}
            style={styles.tile}
          />
        ))}
      </View>
      <Skeleton height={sizes.input} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl, padding: spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { flexGrow: 1 },
});
