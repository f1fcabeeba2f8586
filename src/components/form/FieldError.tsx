import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

type Props = { message: string };

export default function FieldError({ message }: Props) {
  useAnnouncement(message);

  return (
    <View style={styles.error}>
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <Text
        role="alert"
        variant="captionStrong"
        color="danger"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
