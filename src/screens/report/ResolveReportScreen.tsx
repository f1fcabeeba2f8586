import SuspendedScreen from '../../components/account/SuspendedScreen';
import ReportFormLoader from '../../components/activity/ReportFormLoader';
import ResolveFormSkeleton from '../../components/activity/ResolveFormSkeleton';
import ResolveReportForm from '../../components/activity/ResolveReportForm';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useProfile } from '../../hooks/account/useProfile';
import type { ScreenProps } from '../../navigation/types';

export default function ResolveReportScreen({
  route,
}: ScreenProps<'ResolveReport'>) {
  const user = useProfile();

  if (user?.isSuspended) {
    return <SuspendedScreen title="Mark resolved" />;
  }
  return (
    <Screen background="surface" hasBottomBar>
      <ScreenHeader title="Mark resolved" leading="close" />
      <ReportFormLoader
        reportId={route.params.reportId}
        skeleton={<ResolveFormSkeleton />}
        renderForm={report => <ResolveReportForm report={report} />}
      />
    </Screen>
  );
}
