import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { QueueItem } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useTargetActions } from '../../hooks/moderation/useTargetActions';
import { getAllowedDecisions } from '../../utils/moderation';
import Button from '../ui/Button';

type Props = { item: QueueItem };

export default function DecisionButtons({ item }: Props) {
  const navigation = useNavigation();
  const { hide, restore, dismiss } = useTargetActions(item);
  const { canHide, canRestore, canMarkDuplicate } = getAllowedDecisions(
    item.targetType,
    item.report,
    item.preview.hidden,
  );
  const isPending = item.state === 'pending';
  const buttonProps = {
    variant: 'secondary',
    size: 'compact',
    style: styles.button,
  } as const;

  return (
    <View style={styles.row}>
      {canHide && (
        <Button
          {...buttonProps}
          {...hide}
          label="Hide"
          variant={isPending ? 'inverse' : 'secondary'}
        />
      )}
      {canRestore && <Button {...buttonProps} {...restore} label="Restore" />}
      {canMarkDuplicate && (
        <Button
          {...buttonProps}
          label="Duplicate of…"
          aria-label="Mark duplicate of…"
          onPress={() =>
            navigation.navigate('MarkDuplicate', { reportId: item.report.id })
          }
        />
      )}
      {isPending && <Button {...buttonProps} {...dismiss} label="Dismiss" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 56, paddingHorizontal: 6 },
});
