import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, shadows } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';

type Props = { style?: StyleProp<ViewStyle> };

/** Replaces the library's background, which screen readers announce as a slider. */
export default function SheetBackground({ style }: Props) {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    background: {
      pointerEvents: 'none',
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
  }),
);
