import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { spacing } from '../../config/theme';

type Props = {
  children: ReactNode;
  contentContainerStyle?: StyleProp<ViewStyle>;
};

/** Space under the focused field for its error and a BottomActionBar. */
const KEYBOARD_BOTTOM_OFFSET = 136;

export default function FormScrollView({
  children,
  contentContainerStyle,
}: Props) {
  const keyboardHeight = useKeyboardState(state => state.height);

  return (
    <KeyboardAwareScrollView
      // Cancels the space for the keyboard, which `Screen` already ends above.
      extraKeyboardSpace={-keyboardHeight}
      // Unlike an inset, this mode's spacer cannot go negative when the keyboard shrinks.
      mode="layout"
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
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
});
