import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { opacities, radii } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';

type Props = { isOn: boolean; isDisabled?: boolean };

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const TRANSITION_MS = 150;

/** Draws the state only. SwitchRow is the control, so the whole row is the target. */
export default function Switch({ isOn, isDisabled = false }: Props) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_MS,
        }),
      },
    ],
  }));

  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        isDisabled && styles.disabled,
      ]}
    >
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: radii.pill,
      backgroundColor: colors.track,
    },
    trackOn: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.onMedia,
    },
    thumbOn: { backgroundColor: colors.onPrimary },
    disabled: { opacity: opacities.disabled },
  }),
);
