import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, shadows, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import Touchable from './Touchable';

type Props = {
  children: ReactNode;
  variant?: 'outlined' | 'plain' | 'muted' | 'highlighted' | 'floating';
  onPress?(): void;
  /** Names a pressable card. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export default function Card({
  children,
  variant = 'outlined',
  onPress,
  'aria-label': ariaLabel,
  style,
}: Props) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];

  return onPress ? (
    <Touchable
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      padding: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    outlined: {},
    plain: { padding: 0, borderWidth: 0 },
    muted: { backgroundColor: colors.background },
    highlighted: { borderColor: colors.primary },
    floating: { boxShadow: shadows.floating },
  }),
);
