import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import Card from '../ui/Card';
import Skeleton from '../ui/Skeleton';

type Props = { variant?: 'outlined' | 'plain' };

export default function ReportCardSkeleton({ variant }: Props) {
  return (
    <Card variant={variant} style={styles.card}>
      <Skeleton width="28%" height={112} radius={radii.media} />
      <View style={styles.lines}>
        <Skeleton width="40%" />
        <Skeleton width="95%" />
        <Skeleton width="65%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: 10 },
});
