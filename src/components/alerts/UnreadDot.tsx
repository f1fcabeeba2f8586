import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';

type Props = {
  /** Sets the offsets from its parent. */
  style: StyleProp<ViewStyle>;
};

export default function UnreadDot({ style }: Props) {
  const styles = useStyles();

  return <View style={[styles.dot, style]} />;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    dot: {
      position: 'absolute',
      width: 12,
      height: 12,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: radii.pill,
      backgroundColor: colors.unreadDot,
      pointerEvents: 'none',
    },
  }),
);
