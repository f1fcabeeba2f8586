import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import Card from '../ui/Card';
import ListRowSkeleton from '../ui/ListRowSkeleton';
import Skeleton from '../ui/Skeleton';

export default function BlockCardSkeleton() {
  return (
    <Card style={styles.card}>
      <View style={styles.details}>
        <ListRowSkeleton shape="circle" />
      </View>
      <Skeleton width={88} height={sizes.touchTarget} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
});
