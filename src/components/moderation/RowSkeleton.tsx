import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import Card from '../ui/Card';
import Skeleton from '../ui/Skeleton';

export default function RowSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width={36} height={36} radius={radii.pill} />
      <View style={styles.lines}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="45%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm, paddingVertical: 6 },
});
