import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Icon from './Icon';
import Text from './Text';

type Props = { message?: string };

export default function OfflineBanner({
  message = 'Offline, showing saved results',
}: Props) {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View style={styles.banner}>
      <Icon name="cloud-off-outline" color="onInverse" />
      <Text variant="captionStrong" color="onInverse" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.inverse,
    },
    message: { flex: 1 },
  }),
);
