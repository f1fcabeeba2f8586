import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { OutboxAction, OutboxItem } from '../../services/outbox/types';
import LocalMediaThumbnail from '../media/LocalMediaThumbnail';
import Card from '../ui/Card';
import type { IconName } from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';
import OutboxItemActions from './OutboxItemActions';
import OutboxItemStatus from './OutboxItemStatus';
import UploadProgress from './UploadProgress';

type Props = { item: OutboxItem };

const ACTIONS: Record<
  Exclude<OutboxAction['kind'], 'report'>,
  { label: string; icon: IconName }
> = {
  update: { label: 'Update on', icon: 'comment-outline' },
  confirm: { label: 'Confirm', icon: 'hand-back-right-outline' },
  follow: { label: 'Follow', icon: 'bell-plus-outline' },
  unfollow: { label: 'Unfollow', icon: 'bell-off-outline' },
  flag: { label: 'Flag on', icon: 'flag-outline' },
};

function describeOutboxAction(action: OutboxAction): string {
  if (action.kind === 'report') {
    return action.details.title;
  }
  if (action.kind === 'flag' && action.updateId) {
    return `Flag on a comment under “${action.reportTitle}”`;
  }
  return `${ACTIONS[action.kind].label} “${action.reportTitle}”`;
}

export default function OutboxCard({ item }: Props) {
  const { action } = item;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {action.kind === 'report' ? (
          <LocalMediaThumbnail media={action.media[0]} size={64} />
        ) : (
          <IconTile icon={ACTIONS[action.kind].icon} />
        )}
        <View style={styles.text}>
          <Text variant="cardTitle" numberOfLines={2}>
            {describeOutboxAction(action)}
          </Text>
          <OutboxItemStatus item={item} />
        </View>
      </View>
      {item.state === 'uploading' && <UploadProgress item={item} />}
      <OutboxItemActions item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
