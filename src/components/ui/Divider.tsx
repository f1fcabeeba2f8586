import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';

export default function Divider() {
  const styles = useStyles();

  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    divider: {
      height: StyleSheet.hairlineWidth,
      backgroundColor: colors.border,
    },
  }),
);
