import SuspendedState from '../../components/account/SuspendedState';
import ReportFormLoader from '../../components/activity/ReportFormLoader';
import ResolveFormSkeleton from '../../components/activity/ResolveFormSkeleton';
import ResolveReportForm from '../../components/activity/ResolveReportForm';
import FullHeightScrollView from '../../components/ui/FullHeightScrollView';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useProfile } from '../../hooks/account/useProfile';
import type { ScreenProps } from '../../navigation/types';

export default function ResolveReportScreen({
  route,
}: ScreenProps<'ResolveReport'>) {
  const user = useProfile();

  return (
    <Screen background="surface" hasBottomBar={!user?.isSuspended}>
      <ScreenHeader title="Mark resolved" leading="close" />
      {user?.isSuspended ? (
        <FullHeightScrollView>
          <SuspendedState />
        </FullHeightScrollView>
      ) : (
        <ReportFormLoader
          reportId={route.params.reportId}
          skeleton={<ResolveFormSkeleton />}
          renderForm={report => <ResolveReportForm report={report} />}
        />
      )}
    </Screen>
  );
}
