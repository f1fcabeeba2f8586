import { StyleSheet, View } from 'react-native';
import { fixedColors, radii, sizes, spacing } from '../../config/theme';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import TextLink from '../ui/TextLink';

type Props = { kind: 'photo' | 'video'; isRemote: boolean; onRetry(): void };

// The thumbnail of a photo is usually still visible behind the message.
const SUBJECTS = { photo: 'The full photo', video: 'This video' };

/** A message centred over a photo or a video that did not load. */
export default function LoadFailure({ kind, isRemote, onRetry }: Props) {
  const needsConnection = useIsOffline() && isRemote;
  const message = needsConnection
    ? `${SUBJECTS[kind]} needs a connection`
    : `${SUBJECTS[kind]} did not load`;
  useAnnouncement(message);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.panel}>
        <Icon
          name={needsConnection ? 'cloud-off-outline' : 'alert-circle-outline'}
          color="onMedia"
        />
        <Text
          role="alert"
          variant="captionStrong"
          color="onMedia"
          style={styles.message}
        >
          {message}
        </Text>
        {!needsConnection && (
          <TextLink
            label="Retry"
            aria-label={`Retry ${kind}`}
            size="compact"
            color="onMedia"
            onPress={onRetry}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  panel: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.media,
    backgroundColor: fixedColors.mediaScrim,
  },
  message: { flexShrink: 1 },
});
