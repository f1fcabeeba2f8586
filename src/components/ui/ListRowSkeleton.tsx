import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import Skeleton from './Skeleton';

type Props = { tileRadius?: number };

export default function ListRowSkeleton({ tileRadius }: Props) {
  return (
    <View style={styles.row}>
      <Skeleton width={40} height={40} radius={tileRadius} />
      <View style={styles.lines}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="45%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm, paddingVertical: 6 },
});
