import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { MEDIA_ASPECT_RATIO } from '../media/displayMedia';
import { TILE_SHAPES } from '../ui/IconTile';
import Skeleton from '../ui/Skeleton';

export default function ReportDetailSkeleton() {
  return (
    <View>
      <Skeleton height="auto" radius={0} style={styles.media} />
      <View style={styles.text}>
        <Skeleton width={140} height={22} />
        <Skeleton width="90%" height={24} />
        <View style={styles.author}>
          <Skeleton style={TILE_SHAPES.circle} />
          <Skeleton width={150} />
        </View>
        <Skeleton />
        <Skeleton width="70%" />
        <Skeleton height={88} radius={radii.card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  media: { aspectRatio: MEDIA_ASPECT_RATIO },
  text: { gap: spacing.md, padding: spacing.lg },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
