import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { TimeBucket } from '../../api/generated';
import { fixedColors, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/theme/useTheme';
import { formatDayAndMonth } from '../../utils/ghanaTime';
import { formatNumber } from '../../utils/formatQuantity';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Text from '../ui/Text';

type Props = { buckets: TimeBucket[]; endsAt: string };

const CHART_HEIGHT = 104;
const EMPTY_BAR_HEIGHT = 2;
const BAR_RADIUS = 2;
const BAR_GAP = 1;
/** The share of a bucket's width that its bars fill. */
const BUCKET_FILL_RATIO = 0.8;
const SERIES = [
  { field: 'reportCount', label: 'Reported', color: fixedColors.primary },
  { field: 'resolvedCount', label: 'Resolved', color: fixedColors.pinResolved },
] as const;

function describeBuckets(buckets: TimeBucket[]): string {
  return buckets
    .filter(bucket => bucket.reportCount + bucket.resolvedCount > 0)
    .map(
      bucket =>
        `From ${formatDayAndMonth(bucket.startsAt)}: ${
          bucket.reportCount
        } reported, ${bucket.resolvedCount} resolved.`,
    )
    .join(' ');
}

export default function TrendChart({ buckets, endsAt }: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxCount = Math.max(
    1,
    ...buckets.flatMap(bucket => [bucket.reportCount, bucket.resolvedCount]),
  );
  const bucketWidth = width / (buckets.length - 1 + BUCKET_FILL_RATIO);
  const barStep = (bucketWidth * BUCKET_FILL_RATIO) / SERIES.length;

  const bars = buckets.flatMap((bucket, bucketIndex) =>
    SERIES.map(({ field, color }, seriesIndex) => {
      const height = Math.max(
        (bucket[field] / maxCount) * CHART_HEIGHT,
        EMPTY_BAR_HEIGHT,
      );
      return (
        <Rect
          key={`${bucketIndex}-${field}`}
          x={bucketIndex * bucketWidth + seriesIndex * barStep}
          y={CHART_HEIGHT - height}
          width={Math.max(barStep - BAR_GAP, 0)}
          // The lower corners are clipped, which leaves the base square.
          height={height + BAR_RADIUS}
          rx={BAR_RADIUS}
          fill={bucket[field] > 0 ? color : colors.border}
        />
      );
    }),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.labelRow}>
        <Text variant="footnote" color="textMuted" aria-hidden>
          {formatNumber(maxCount)}
        </Text>
        <View style={styles.legend}>
          {SERIES.map(({ label, color }) => (
            <View key={label} style={styles.legendItem}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="footnote" color="textMuted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={describeBuckets(buckets)}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Divider />
        <Svg width={width} height={CHART_HEIGHT}>
          {bars}
        </Svg>
      </View>
      <View style={styles.labelRow}>
        <Text variant="footnote" color="textMuted">
          {formatDayAndMonth(buckets[0].startsAt)}
        </Text>
        <Text variant="footnote" color="textMuted">
          {formatDayAndMonth(endsAt)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  legend: { flexDirection: 'row', gap: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10 },
});
