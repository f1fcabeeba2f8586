import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { spacing } from '../../config/theme';
import { useTextColumnStyle } from '../../hooks/theme/useTextColumnStyle';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Button from './Button';
import Text from './Text';

type Props = {
  title: string;
  error: unknown;
  isRetrying?: boolean;
  onRetry(): void;
};

/** The error state of one part of a screen. */
export default function RetryNotice({
  title,
  error,
  isRetrying,
  onRetry,
}: Props) {
  const textColumnStyle = useTextColumnStyle();
  useAnnouncement(title);

  return (
    <View style={styles.notice}>
      <View style={textColumnStyle}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {getErrorMessage(error)}
        </Text>
      </View>
      <Button
        label="Retry"
        variant="secondary"
        size="compact"
        isBusy={isRetrying}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
});
