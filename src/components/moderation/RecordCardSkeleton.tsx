import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import Card from '../ui/Card';
import { TILE_SHAPES } from '../ui/IconTile';
import Skeleton from '../ui/Skeleton';

type Props = { hasButton?: boolean };

export default function RecordCardSkeleton({ hasButton = false }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Skeleton style={TILE_SHAPES.circle} />
        <View style={styles.lines}>
          <Skeleton width="70%" height={16} />
          <Skeleton width="35%" />
          <Skeleton width="90%" />
          <Skeleton width="45%" />
        </View>
      </View>
      {hasButton && <Skeleton height={sizes.touchTarget} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
});
