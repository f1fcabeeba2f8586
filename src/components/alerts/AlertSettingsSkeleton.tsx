import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import Card from '../ui/Card';
import Skeleton from '../ui/Skeleton';

const SECTION_ROW_COUNTS = [4, 3];

export default function AlertSettingsSkeleton() {
  return SECTION_ROW_COUNTS.map(rowCount => (
    <View key={rowCount} style={styles.section}>
      <Skeleton width={140} height={16} />
      <Card style={styles.card}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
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
  row: { height: 60, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.sm },
});
