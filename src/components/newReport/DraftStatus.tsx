import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

type Props = { hasSaveFailed: boolean };

export default function DraftStatus({ hasSaveFailed }: Props) {
  const color = hasSaveFailed ? 'danger' : 'textMuted';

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
        accessibilityLiveRegion="polite"
      >
        {hasSaveFailed ? 'Not saved' : 'Draft saved'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
