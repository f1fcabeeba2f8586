import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';

type Props = { children: ReactNode; controls?: ReactNode; hasBorder?: boolean };

/** The layout that ScreenHeader and TabHeader share. */
export default function HeaderBar({
  children,
  controls,
  hasBorder = true,
}: Props) {
  const styles = useStyles();

  return (
    <View style={[styles.bar, hasBorder && styles.bordered]}>
      <View style={styles.titleRow}>{children}</View>
      {controls ? <View style={styles.controls}>{controls}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
    bordered: { borderBottomWidth: 1, borderBottomColor: colors.border },
    titleRow: {
      minHeight: 56,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      paddingVertical: spacing.xs,
    },
    controls: { gap: 10, paddingTop: 2, paddingBottom: spacing.md },
  }),
);
