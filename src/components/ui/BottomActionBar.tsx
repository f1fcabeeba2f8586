import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { useIsCovered } from '../../hooks/useOverlayStack';
import DoubleTapGuard from './DoubleTapGuard';

type Props = {
  children: ReactNode;
  /** Changes when a different button takes the main button's position. */
  contentKey?: string;
};

/** The last child of `<Screen hasBottomBar>`, which keeps it above the keyboard. */
export default function BottomActionBar({ children, contentKey }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {children}
      {!isCovered && <DoubleTapGuard key={contentKey} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
