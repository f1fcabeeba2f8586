import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import Card from '../ui/Card';
import { TILE_SHAPES } from '../ui/IconTile';
import Skeleton from '../ui/Skeleton';

const SECTIONS = [
  { rowCount: 4, hasIcons: true },
  { rowCount: 3, hasIcons: false },
];

export default function AlertSettingsSkeleton() {
  return SECTIONS.map(({ rowCount, hasIcons }) => (
    <View key={rowCount} style={styles.section}>
      <Skeleton width={140} height={16} />
      <Card style={styles.card}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {hasIcons && <Skeleton style={TILE_SHAPES.square} />}
            <View style={styles.text}>
              <Skeleton width="40%" height={14} />
              <Skeleton width="70%" />
            </View>
            <Skeleton width={48} height={28} radius={radii.pill} />
          </View>
        ))}
      </Card>
    </View>
  ));
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginBottom: spacing.md },
  card: { paddingVertical: 2 },
  row: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: spacing.sm },
});
