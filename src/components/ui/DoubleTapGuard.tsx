import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Absorbs touches on its parent just after it mounts, so that the second tap of
 * a double tap does not press the button that replaced the first one.
 */
export default function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
