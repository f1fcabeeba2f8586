import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { TILE_SHAPES } from './IconTile';
import Skeleton from './Skeleton';

type Props = { shape?: 'square' | 'circle' };

export default function ListRowSkeleton({ shape = 'square' }: Props) {
  return (
    <View style={styles.row}>
      <Skeleton style={TILE_SHAPES[shape]} />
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
