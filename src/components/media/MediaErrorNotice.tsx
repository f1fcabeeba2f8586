import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { MediaErrorCode } from '../../services/media/mediaError';
import { getServices } from '../../services/registry';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import { MEDIA_ERROR_TEXT } from './mediaErrorText';

type Props = { code: MediaErrorCode; onOpenGallery(): void };

export default function MediaErrorNotice({ code, onOpenGallery }: Props) {
  const { title, message, actions } = MEDIA_ERROR_TEXT[code];

  return (
    <Notice
      tone={actions ? 'warning' : 'danger'}
      title={title}
      message={message}
    >
      {actions && (
        <View style={styles.actions}>
          {actions.includes('gallery') && (
            <Button
              label="Use gallery"
              variant="secondary"
              size="compact"
              onPress={onOpenGallery}
              style={styles.action}
            />
          )}
          {actions.includes('settings') && (
            <Button
              label="Open Settings"
              variant="inverse"
              size="compact"
              onPress={() => getServices().permissions.openSettings()}
              style={styles.action}
            />
          )}
        </View>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
