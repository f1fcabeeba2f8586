import { useRef, useState } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import { clamp } from 'react-native-reanimated';
import { sizes } from '../../config/theme';
import { formatDuration } from '../../utils/formatQuantity';
import Waveform from './Waveform';

type Props = {
  positionMs: number;
  durationMs: number;
  onSeek(positionMs: number): void;
};

const ACCESSIBILITY_STEP_MS = 5000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const TRACK_HEIGHT = 40;
/** Decorative: the real levels would need the file before it is played. */
const TRACK_LEVELS = [
  0.2, 0.5, 0.9, 0.6, 0.35, 0.55, 0.8, 1, 0.7, 0.4, 0.25, 0.6, 0.85, 0.5, 0.3,
  0.7, 0.95, 0.65, 0.4, 0.2, 0.45, 0.8, 0.6, 0.9, 0.5, 0.3, 0.65, 0.85, 0.55,
  0.35, 0.5, 0.2,
];

export default function SeekBar({ positionMs, durationMs, onSeek }: Props) {
  const trackPageXRef = useRef(0);
  const [width, setWidth] = useState(1);
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const fraction = dragFraction ?? positionMs / durationMs;

  // During a drag, Android measures locationX from the view under the finger.
  function handleGrant({ nativeEvent }: GestureResponderEvent) {
    trackPageXRef.current = nativeEvent.pageX - nativeEvent.locationX;
    // Keeps Android's enclosing scroll view from intercepting the drag.
    return true;
  }

  function getTouchFraction({ nativeEvent }: GestureResponderEvent) {
    return clamp((nativeEvent.pageX - trackPageXRef.current) / width, 0, 1);
  }

  function handleDrag(event: GestureResponderEvent) {
    setDragFraction(getTouchFraction(event));
  }

  function handleRelease(event: GestureResponderEvent) {
    setDragFraction(null);
    onSeek(Math.round(getTouchFraction(event) * durationMs));
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent) {
    const sign = event.nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clamp(positionMs + sign * ACCESSIBILITY_STEP_MS, 0, durationMs));
  }

  return (
    <View
      accessible
      // role="slider" would not give iOS the adjustable trait.
      accessibilityRole="adjustable"
      aria-label="Voice note position"
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationMs / 1000)}
      aria-valuenow={Math.floor(positionMs / 1000)}
      aria-valuetext={formatDuration(positionMs / 1000)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={handleDrag}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setDragFraction(null)}
      style={styles.track}
    >
      <Waveform
        levels={TRACK_LEVELS}
        activeCount={Math.ceil(fraction * TRACK_LEVELS.length)}
        height={TRACK_HEIGHT}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
});
