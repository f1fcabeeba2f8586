import { StyleSheet, View } from 'react-native';
import type { QueueItem } from '../../api/generated';
import { MODERATION_ACTIONS } from '../../config/moderation';
import { radii, spacing } from '../../config/theme';
import { useTargetActions } from '../../hooks/moderation/useTargetActions';
import MediaCarousel from '../media/MediaCarousel';
import Button from '../ui/Button';
import Text from '../ui/Text';

type Props = { item: QueueItem };

/** Mounted on request, so that scrolling the queue downloads no full media. */
export default function QueueCardPreview({ item }: Props) {
  const { suspend } = useTargetActions(item);
  const { authorName, isAuthor, media, text } = item.preview;

  return (
    <View style={styles.preview}>
      {media.length > 0 && (
        <View style={styles.media}>
          <MediaCarousel media={media} />
        </View>
      )}
      {item.targetType === 'report' && text !== '' && (
        <Text color="textSecondary">{text}</Text>
      )}
      {authorName !== null && !isAuthor && (
        <Button
          label="Suspend author"
          icon={MODERATION_ACTIONS.suspend.icon}
          variant="secondary"
          size="compact"
          {...suspend}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.md, marginBottom: spacing.sm },
  media: { overflow: 'hidden', borderRadius: radii.media },
});
