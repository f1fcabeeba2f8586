import { useState } from 'react';
import SuspendedScreen from '../../components/account/SuspendedScreen';
import AddUpdateForm from '../../components/activity/AddUpdateForm';
import FailedUpdateForm from '../../components/activity/FailedUpdateForm';
import ReportFormLoader from '../../components/activity/ReportFormLoader';
import UpdateFormSkeleton from '../../components/activity/UpdateFormSkeleton';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useProfile } from '../../hooks/account/useProfile';
import type { ScreenProps } from '../../navigation/types';
import type { UpdateAction } from '../../services/outbox/types';
import { findOutboxItem } from '../../stores/outboxStore';
import { isAnonymousAuthor } from '../../utils/reportRules';

function findFailedUpdate(
  localId: string | undefined,
): UpdateAction | undefined {
  const item = localId ? findOutboxItem(localId) : undefined;
  if (item?.action.kind !== 'update') {
    return undefined;
  }
  return item.lastError === 'file_missing'
    ? { ...item.action, photo: null }
    : item.action;
}

export default function AddUpdateScreen({ route }: ScreenProps<'AddUpdate'>) {
  const { reportId, outboxItemId } = route.params;
  const [failedUpdate] = useState(() => findFailedUpdate(outboxItemId));
  const user = useProfile();

  if (user?.isSuspended) {
    return <SuspendedScreen title="Add an update" />;
  }
  return (
    <Screen background="surface" hasBottomBar>
      <ScreenHeader
        title={failedUpdate ? 'Edit update' : 'Add an update'}
        leading="close"
      />
      {failedUpdate ? (
        <FailedUpdateForm failedUpdate={failedUpdate} />
      ) : (
        <ReportFormLoader
          reportId={reportId}
          skeleton={<UpdateFormSkeleton />}
          renderForm={report => (
            <AddUpdateForm
              target={{ reportId, reportTitle: report.title }}
              isAnonymous={isAnonymousAuthor(report)}
            />
          )}
        />
      )}
    </Screen>
  );
}
