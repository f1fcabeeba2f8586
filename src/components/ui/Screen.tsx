import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/theme/useTheme';
import { useIsCovered } from '../../hooks/useOverlayStack';

type Props = {
  children: ReactNode;
  background?: 'background' | 'surface';
  /** A BottomActionBar, inside the screen, covers the bottom inset. */
  hasBottomBar?: boolean;
  /** The tab bar, below the screen, covers the bottom inset. */
  isTab?: boolean;
};

/** Keeps its content inside the safe area and above the keyboard. */
export default function Screen({
  children,
  background = 'background',
  hasBottomBar = false,
  isTab = false,
}: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const safeAreaPadding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomBar || isTab ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      aria-hidden={isCovered}
      behavior="padding"
      // The open keyboard covers the bottom inset, so that padding goes under it.
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <View style={{ height: insets.top, backgroundColor: colors.surface }} />
      <View style={[styles.fill, safeAreaPadding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
