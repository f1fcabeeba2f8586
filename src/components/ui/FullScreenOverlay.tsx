import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';

type Props = {
  /** Read by screen readers. */
  label: string;
  /** Called for Android's back and VoiceOver's escape. */
  onClose(): void;
  children: ReactNode;
};

/** Covers the current screen, which keeps its state, without a route. */
export default function FullScreenOverlay({ label, onClose, children }: Props) {
  useBackHandler(true, onClose);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
