import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import ReportCardSkeleton from '../reports/ReportCardSkeleton';
import Card from '../ui/Card';
import Skeleton from '../ui/Skeleton';

export default function QueueCardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width="45%" height={20} />
      <ReportCardSkeleton variant="plain" />
      <Skeleton height={sizes.touchTarget} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
