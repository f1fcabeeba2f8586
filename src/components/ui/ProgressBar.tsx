import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';

type Props = {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  segmentCount?: number;
  style?: StyleProp<ViewStyle>;
};

function convertToPercent(fraction: number): number {
  return Math.round(clamp(fraction, 0, 1) * 100);
}

export default function ProgressBar({
  progress,
  label,
  segmentCount = 1,
  style,
}: Props) {
  const styles = useStyles();
  const fillPercents = Array.from({ length: segmentCount }, (_, index) =>
    convertToPercent(progress * segmentCount - index),
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={convertToPercent(progress)}
      style={[styles.bar, style]}
    >
      {fillPercents.map((percent, index) => (
        <View key={index} style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: { height: 6, flexDirection: 'row', gap: spacing.xs },
    track: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    fill: { height: '100%', backgroundColor: colors.primary },
  }),
);
