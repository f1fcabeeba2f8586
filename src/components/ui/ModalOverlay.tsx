import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useOverlayId } from '../../hooks/useOverlayStack';
import { ignoreDoubleTap } from './ignoreDoubleTap';

type Props = {
  role: 'dialog' | 'alertdialog';
  label: string;
  /** Called for a backdrop press, Android's back and VoiceOver's escape. */
  onDismiss(): void;
  children: ReactNode;
};

const FADE_DURATION_MS = 150;

/**
 * A view rather than React Native's `Modal`: iOS cannot present a picker or a
 * second modal while one is closing, and a modal would cover the toast.
 */
export default function ModalOverlay({
  role,
  label,
  onDismiss,
  children,
}: Props) {
  const styles = useStyles();
  useBackHandler(true, onDismiss);
  useOverlayId(true);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      role={role}
      aria-label={label}
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label="Close dialog"
        {...ignoreDoubleTap(() => onDismiss())}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={styles.content}
      >
        {children}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    content: { flex: 1, justifyContent: 'center' },
  }),
);
