import { StyleSheet, View } from 'react-native';
import type { BlockResponse } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useDeleteBlock } from '../../hooks/blocks/useBlocks';
import { useTextColumnStyle } from '../../hooks/theme/useTextColumnStyle';
import { formatCalendarDate } from '../../utils/ghanaTime';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';

type Props = { block: BlockResponse };

export default function BlockCard({ block }: Props) {
  const textColumnStyle = useTextColumnStyle();
  const deleteBlock = useDeleteBlock();
  const name = block.displayName ?? 'Anonymous report';

  return (
    <Card style={styles.card}>
      <Avatar name={block.displayName} />
      <View style={textColumnStyle}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textMuted">
          {`Blocked ${formatCalendarDate(block.createdAt)}`}
        </Text>
      </View>
      <Button
        label="Unblock"
        aria-label={`Unblock ${name}`}
        variant="secondary"
        size="compact"
        isBusy={deleteBlock.isPending}
        isDisabled={deleteBlock.isSuccess}
        onPress={() => deleteBlock.mutate(block.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.md,
  },
});
