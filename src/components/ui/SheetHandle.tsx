import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';

export default function SheetHandle() {
  const styles = useStyles();

  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    handle: {
      width: 40,
      height: 4,
      alignSelf: 'center',
      marginVertical: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.track,
    },
  }),
);
