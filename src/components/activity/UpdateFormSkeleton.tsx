import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import Skeleton from '../ui/Skeleton';

export default function UpdateFormSkeleton() {
  return (
    <View style={styles.form}>
      <Skeleton width="70%" height={24} />
      <Skeleton height={sizes.input} />
      <Skeleton height={2 * sizes.input} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, padding: spacing.lg },
});
