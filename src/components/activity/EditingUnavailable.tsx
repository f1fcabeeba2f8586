import { StackActions, useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import type { ReportDetail } from '../../api/generated';
import { useEditReport } from '../../hooks/activity/useReportMutations';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { requestConfirmation } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import SuspendedState from '../account/SuspendedState';
import EmptyState from '../ui/EmptyState';
import FormActionBar from './FormActionBar';

type Props = { report: ReportDetail; isSuspended: boolean };

/** Says why the report cannot be edited, and offers what its author can still do. */
export default function EditingUnavailable({ report, isSuspended }: Props) {
  const closeScreen = useCloseScreen();
  const navigation = useNavigation();
  const edit = useEditReport(report.id);

  function openAddUpdate() {
    navigation.dispatch(
      StackActions.replace('AddUpdate', { reportId: report.id }),
    );
  }

  async function confirmHidingName() {
    const isConfirmed = await requestConfirmation({
      title: 'Hide your name?',
      message:
        'This report and your updates on it will show “Community member” from now on. The location, or your voice, can still identify you.',
      confirmLabel: 'Hide my name',
    });
    if (isConfirmed) {
      edit.mutate(
        { anonymous: true },
        {
          onSuccess: () => {
            closeScreen();
            showToast('Your name is hidden on this report.');
          },
        },
      );
    }
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {isSuspended && <SuspendedState />}
        {!isSuspended && report.status === 'hidden' && (
          <EmptyState
            icon="eye-off-outline"
            title="A hidden report cannot be edited"
            message="It stays as the moderators saw it."
          />
        )}
        {!isSuspended && report.status !== 'hidden' && (
          <EmptyState
            icon="lock-clock"
            title="Editing has closed"
            message="A report can be edited for 24 hours. After that, tell your neighbours what has changed in an update."
            action={{
              label: 'Add an update',
              icon: 'comment-plus-outline',
              onPress: openAddUpdate,
            }}
          />
        )}
      </ScrollView>
      <FormActionBar
        label={report.anonymous ? 'Your name is hidden' : 'Hide my name'}
        icon="incognito"
        variant="secondary"
        isDisabled={report.anonymous}
        isBusy={edit.isPending}
        onPress={confirmHidingName}
        error={edit.error}
        offlineMessage="You are offline. Hiding your name needs a connection."
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
