import { StyleSheet, View } from 'react-native';
import type { ActionSummary } from '../../api/generated';
import { MODERATION_ACTIONS } from '../../config/moderation';
import { spacing } from '../../config/theme';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { describeAction } from '../../utils/moderation';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

type Props = { action: ActionSummary };

export default function LastActionRow({ action }: Props) {
  const relativeTime = useRelativeTime(action.createdAt);
  const { icon, tone } = MODERATION_ACTIONS[action.kind];

  return (
    <View style={styles.row}>
      <Icon name={icon} color={tone} size={18} />
      <Text variant="captionStrong" style={styles.description}>
        {describeAction(action)}
      </Text>
      <Text variant="caption" color="textMuted">
        {relativeTime}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  description: { flex: 1 },
});
