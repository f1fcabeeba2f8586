import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import Skeleton from '../ui/Skeleton';

export default function AreaFiguresSkeleton() {
  return (
    <>
      <View style={styles.figures}>
        <Skeleton width="31.5%" height={72} radius={radii.card} />
        <Skeleton width="31.5%" height={72} radius={radii.card} />
        <Skeleton width="31.5%" height={72} radius={radii.card} />
      </View>
      <Skeleton width="32%" height={16} style={styles.label} />
      <Skeleton height={170} radius={radii.card} />
      <Skeleton width="38%" height={16} style={styles.label} />
      <Skeleton height={146} radius={radii.card} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
  label: { marginTop: spacing.sm },
});
