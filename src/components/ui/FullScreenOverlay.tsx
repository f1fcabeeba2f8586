import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { OverlayContext, useOverlayId } from '../../hooks/useOverlayStack';

type Props = {
  /** Read by screen readers. */
  label: string;
  /** Called for Android's back and VoiceOver's escape. */
  onClose(): void;
  children: ReactNode;
};

/** Covers the current screen, which keeps its state, without a route. */
export default function FullScreenOverlay({ label, onClose, children }: Props) {
  const isFocused = useIsFocused();
  const overlayId = useOverlayId(isFocused);
  useBackHandler(isFocused, onClose);

  if (!isFocused) {
    return null;
  }
  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <OverlayContext value={overlayId}>{children}</OverlayContext>
      </View>
    </Portal>
  );
}
