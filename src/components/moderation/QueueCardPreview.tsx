import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueueItem } from '../../api/generated';
import { MODERATION_ACTIONS } from '../../config/moderation';
import { sizes, spacing } from '../../config/theme';
import { useTargetActions } from '../../hooks/moderation/useTargetActions';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import MediaCarousel from '../media/MediaCarousel';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

type Props = { item: QueueItem };

function describeAuthor(
  { targetType, preview }: QueueItem,
  relativeTime: string,
): string {
  const byline = `By ${preview.authorName ?? 'a moderator'}`;
  return targetType === 'report' ? byline : `${byline} · ${relativeTime}`;
}

/** Starts collapsed, so that scrolling the queue downloads only thumbnails. */
export default function QueueCardPreview({ item }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { suspend } = useTargetActions(item);
  const relativeTime = useRelativeTime(item.preview.createdAt);
  const { authorName, isAuthor, media, text } = item.preview;
  const hasMedia = media.length > 0;
  const canSuspend = authorName !== null && !isAuthor;

  return (
    <>
      <View style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.byline}>
          {describeAuthor(item, relativeTime)}
        </Text>
        {(hasMedia || canSuspend) && (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={[styles.row, styles.toggle]}
          >
            <Text variant="label">{hasMedia ? 'Preview' : 'More'}</Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          </Touchable>
        )}
      </View>
      {isExpanded && (
        <View style={styles.content}>
          {hasMedia && (
            <View style={styles.media}>
              <MediaCarousel media={media} />
            </View>
          )}
          {item.targetType === 'report' && text !== '' && (
            <Text color="textSecondary">{text}</Text>
          )}
          {canSuspend && (
            <Button
              label="Suspend author"
              icon={MODERATION_ACTIONS.suspend.icon}
              variant="secondary"
              size="compact"
              {...suspend}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  byline: { flex: 1, paddingVertical: spacing.sm },
  toggle: { paddingLeft: spacing.lg },
  content: { gap: spacing.md, marginBottom: spacing.sm },
  // Cancels the card's padding, so that the players have its full width.
  media: { marginHorizontal: -spacing.md },
});
