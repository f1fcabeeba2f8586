import { useNavigation } from '@react-navigation/native';
import type { MenuAction } from '../../components/ui/MenuSheet';
import { requestConfirmation } from '../../stores/dialogStore';
import { showErrorToast } from '../../stores/toastStore';
import { useHideName } from './useHideName';
import { useDeleteReport, useReopenReport } from './useReportMutations';

export type ReportMenuAction = MenuAction & { isBusy?: boolean };

export function useOwnerActions(reportId: string) {
  const navigation = useNavigation();
  const reopening = useReopenReport(reportId);
  const deletion = useDeleteReport(reportId);
  const nameHiding = useHideName(reportId, { onError: showErrorToast });

  async function confirmReopening() {
    const isConfirmed = await requestConfirmation({
      title: 'Reopen this report?',
      message:
        'It keeps its confirmations, and its followers will hear that the problem is back.',
      confirmLabel: 'Reopen',
    });
    if (isConfirmed) {
      reopening.mutate();
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this report?',
      message:
        'Its photos or recording, comments and confirmations will be deleted for everyone. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return {
    edit: {
      label: 'Edit',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditReport', { reportId }),
    },
    hideName: {
      label: 'Hide my name',
      icon: 'incognito',
      onPress: nameHiding.confirmHidingName,
    },
    resolve: {
      label: 'Mark resolved',
      icon: 'check-bold',
      onPress: () => navigation.navigate('ResolveReport', { reportId }),
    },
    reopen: {
      label: 'Reopen',
      icon: 'restore',
      isBusy: reopening.isPending,
      onPress: confirmReopening,
    },
    delete: {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      isBusy: deletion.isPending,
      onPress: confirmDeletion,
    },
  } satisfies Record<string, ReportMenuAction>;
}
