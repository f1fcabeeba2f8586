import { useEffect, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacing } from '../../config/theme';

type Props = {
  children: ReactNode;
  /** Blocks input, which a pending save would lose when it closes the form. */
  isLocked?: boolean;
  /** Scrolls each time it becomes true, to reveal an error and the button under it. */
  shouldScrollToEnd?: boolean;
  contentContainerStyle?: StyleProp<ViewStyle>;
};

/** Space under the focused field for its error and a BottomActionBar. */
const KEYBOARD_BOTTOM_OFFSET = 136;

export default function FormScrollView({
  children,
  isLocked = false,
  shouldScrollToEnd = false,
  contentContainerStyle,
}: Props) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const keyboardHeight = useKeyboardState(state => state.height);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  useEffect(() => {
    if (shouldScrollToEnd) {
      // The native view has its new content height in the next frame.
      requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
    }
  }, [shouldScrollToEnd]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      // Cancels the space for the keyboard, which `Screen` already ends above.
      extraKeyboardSpace={-keyboardHeight}
      // Unlike an inset, this mode's spacer cannot go negative when the keyboard shrinks.
      mode="layout"
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        contentContainerStyle,
        // Android delivers presses despite `pointerEvents` on the scroll view itself.
        isLocked && styles.locked,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  // The gap before the spacer is the bottom padding.
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: 0,
  },
  locked: { pointerEvents: 'none' },
});
