import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

type Props = { hasSaveFailed: boolean };

export default function DraftStatus({ hasSaveFailed }: Props) {
  const color = hasSaveFailed ? 'danger' : 'textMuted';
  useAnnouncement(hasSaveFailed ? 'Your draft is not saved.' : undefined);

  return (
    <View style={styles.status}>
      <Icon
        name={hasSaveFailed ? 'alert-circle-outline' : 'check'}
        size={16}
        color={color}
      />
      <Text
        variant="captionStrong"
        // Larger text would wrap the header.
        maxFontSizeMultiplier={1}
        color={color}
      >
        {hasSaveFailed ? 'Not saved' : 'Draft saved'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
