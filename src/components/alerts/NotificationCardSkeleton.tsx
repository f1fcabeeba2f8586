import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import Card from '../ui/Card';
import { TILE_SHAPES } from '../ui/IconTile';
import Skeleton from '../ui/Skeleton';

export default function NotificationCardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton style={TILE_SHAPES.circle} />
      <View style={styles.text}>
        <Skeleton height={16} />
        <Skeleton width="80%" />
        <Skeleton width="35%" />
      </View>
      <Skeleton width={52} height={52} radius={radii.media} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
});
