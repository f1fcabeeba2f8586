import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReportDetail } from '../../api/generated';
import { useHideName } from '../../hooks/activity/useHideName';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import SuspendedState from '../account/SuspendedState';
import FormActionBar from '../form/FormActionBar';
import EmptyState from '../ui/EmptyState';
import FullHeightScrollView from '../ui/FullHeightScrollView';

type Props = { report: ReportDetail; isSuspended: boolean };

/** Says why the report cannot be edited, and offers what its author can still do. */
export default function EditingUnavailable({ report, isSuspended }: Props) {
  const closeScreen = useCloseScreen();
  const navigation = useNavigation();
  const nameHiding = useHideName(report.id, { onSuccess: closeScreen });

  function openAddUpdate() {
    navigation.dispatch(
      StackActions.replace('AddUpdate', { reportId: report.id }),
    );
  }

  function renderReason() {
    if (isSuspended) {
      return <SuspendedState />;
    }
    if (report.status === 'hidden') {
      return (
        <EmptyState
          icon="eye-off-outline"
          title="A hidden report cannot be edited"
          message="It stays as the moderators saw it."
        />
      );
    }
    return (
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
    );
  }

  return (
    <>
      <FullHeightScrollView>{renderReason()}</FullHeightScrollView>
      <FormActionBar
        label={report.anonymous ? 'Your name is hidden' : 'Hide my name'}
        icon="incognito"
        variant="secondary"
        isDisabled={report.anonymous}
        isBusy={nameHiding.isPending}
        onPress={nameHiding.confirmHidingName}
        error={nameHiding.error}
        offlineMessage="You are offline. Hiding your name needs a connection."
      />
    </>
  );
}
