import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

type Props = {
  children: ReactNode;
  label?: string;
  style?: StyleProp<ViewStyle>;
};

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

/** Animates its skeletons together, and is one element to screen readers. */
export default function SkeletonGroup({
  children,
  label = 'Loading',
  style,
}: Props) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }),
        -1,
        true,
      ),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[style, pulse]}
    >
      {children}
    </Animated.View>
  );
}
