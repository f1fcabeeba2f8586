import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { OutboxItem, UpdateAction } from '../../services/outbox/types';
import LocalMediaThumbnail from '../media/LocalMediaThumbnail';
import OutboxItemActions from '../outbox/OutboxItemActions';
import OutboxItemStatus from '../outbox/OutboxItemStatus';
import Badge from '../ui/Badge';
import IconTile from '../ui/IconTile';
import TimelineRow from './TimelineRow';

type Props = { outboxItem: OutboxItem; update: UpdateAction; isLast: boolean };

const PHOTO_SIZE = 96;

export default function UnsentUpdateRow({ outboxItem, update, isLast }: Props) {
  return (
    <TimelineRow
      marker={<IconTile icon="comment-outline" shape="circle" />}
      title="You"
      badges={update.updateKind === 'progress' && <Badge label="Progress" />}
      text={update.text}
      isLast={isLast}
    >
      <View style={styles.details}>
        {update.photo && (
          <LocalMediaThumbnail media={update.photo} size={PHOTO_SIZE} />
        )}
        <OutboxItemStatus item={outboxItem} />
        {outboxItem.state !== 'uploading' && (
          <OutboxItemActions item={outboxItem} />
        )}
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, marginTop: spacing.xs },
});
