import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ReportDetail, TimelineEntry } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useDeleteUpdate } from '../../hooks/activity/useReportMutations';
import { useSafetyActions } from '../../hooks/moderation/useSafetyActions';
import { requestConfirmation } from '../../stores/dialogStore';
import { hasUserContent } from '../../utils/reportRules';
import IconButton from '../ui/IconButton';
import MenuSheet, { type MenuAction } from '../ui/MenuSheet';

type Props = { entry: TimelineEntry; report: ReportDetail };

export default function UpdateMenu({ entry, report }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useDeleteUpdate(report.id, entry.id);
  const safetyActions = useSafetyActions({ report, entry });
  const title = entry.isAuthor
    ? 'Your update'
    : `Posted by ${entry.authorName ?? 'a moderator'}`;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this update?',
      message:
        entry.kind === 'status_change'
          ? 'Its note and photo will be deleted for everyone. The report keeps its status.'
          : 'It will be deleted for everyone. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  const deleteAction: MenuAction = {
    label: 'Delete',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: confirmDeletion,
  };
  const isDeletable = entry.isAuthor && hasUserContent(entry);
  const actions = isDeletable
    ? [deleteAction, ...safetyActions]
    : safetyActions;

  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`${title}, options`}
        isBusy={deletion.isPending}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={actions}
      />
    </>
  );
}

// The negative margins keep the 48-point target from enlarging the row.
const styles = StyleSheet.create({
  button: { marginVertical: -spacing.xs, marginRight: -spacing.md },
});
