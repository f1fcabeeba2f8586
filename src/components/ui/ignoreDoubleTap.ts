import type { NativeTouchEvent, PressableProps } from 'react-native';

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

export const DOUBLE_TAP_INTERVAL_MS = 400;
export const DOUBLE_TAP_RADIUS = 32;

/** Undefined for a press that comes from a screen reader. */
let currentTouch: Touch | undefined;
let previousTouch: Touch | undefined;

function isDoubleTap(first: Touch, second: Touch): boolean {
  const distance = Math.hypot(
    second.pageX - first.pageX,
    second.pageY - first.pageY,
  );
  return (
    distance < DOUBLE_TAP_RADIUS &&
    second.timestamp - first.timestamp < DOUBLE_TAP_INTERVAL_MS
  );
}

/**
 * Returns `Pressable` props that drop the second tap of a double tap. All controls
 * share the state, because the first tap often puts another one under the finger.
 */
export function ignoreDoubleTap(
  onPress: PressableProps['onPress'],
): Pick<PressableProps, 'onPressIn' | 'onPress'> {
  return {
    onPressIn({ nativeEvent: { pageX, pageY, timestamp } }) {
      currentTouch = { pageX, pageY, timestamp };
    },
    onPress(event) {
      const touch = currentTouch;
      currentTouch = undefined;
      if (previousTouch && touch && isDoubleTap(previousTouch, touch)) {
        return;
      }
      previousTouch = touch;
      onPress?.(event);
    },
  };
}
