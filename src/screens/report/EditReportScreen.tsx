import { useState } from 'react';
import EditFormSkeleton from '../../components/activity/EditFormSkeleton';
import EditingUnavailable from '../../components/activity/EditingUnavailable';
import EditReportForm from '../../components/activity/EditReportForm';
import ReportFormLoader from '../../components/activity/ReportFormLoader';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useProfile } from '../../hooks/account/useProfile';
import type { ScreenProps } from '../../navigation/types';
import { isEditable } from '../../utils/reportRules';

export default function EditReportScreen({ route }: ScreenProps<'EditReport'>) {
  // The form stays if the edit window closes while the user types.
  const [openedAtMs] = useState(Date.now);
  const isSuspended = useProfile()?.isSuspended ?? false;

  return (
    <Screen background="surface" hasBottomBar>
      <ScreenHeader title="Edit report" leading="close" />
      <ReportFormLoader
        reportId={route.params.reportId}
        skeleton={<EditFormSkeleton />}
        renderForm={report =>
          isEditable(report, openedAtMs) && !isSuspended ? (
            <EditReportForm report={report} />
          ) : (
            <EditingUnavailable report={report} isSuspended={isSuspended} />
          )
        }
      />
    </Screen>
  );
}
