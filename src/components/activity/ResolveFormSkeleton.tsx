import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import Skeleton from '../ui/Skeleton';

export default function ResolveFormSkeleton() {
  return (
    <View style={styles.form}>
      <Skeleton width="60%" height={24} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="40%" />
      <View style={styles.tiles}>
        <Skeleton width="48%" height={84} radius={radii.media} />
        <Skeleton width="48%" height={84} radius={radii.media} />
      </View>
      <Skeleton height={2 * sizes.input} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, padding: spacing.lg },
  tiles: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginVertical: spacing.lg,
  },
});
