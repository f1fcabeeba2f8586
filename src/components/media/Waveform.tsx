import { StyleSheet, View } from 'react-native';
import { radii } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';

type Props = {
  /** One bar for each value, from 0 to 1. */
  levels: number[];
  /** The number of bars, from the left, in the strong colour. */
  activeCount: number;
  height: number;
};

const MIN_BAR_HEIGHT = 4;

export default function Waveform({ levels, activeCount, height }: Props) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.waveform, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < activeCount && styles.activeBar,
            { height: Math.max(MIN_BAR_HEIGHT, level * height) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    waveform: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      pointerEvents: 'none',
    },
    bar: {
      width: 3.5,
      borderRadius: radii.pill,
      backgroundColor: colors.track,
    },
    activeBar: { backgroundColor: colors.text },
  }),
);
