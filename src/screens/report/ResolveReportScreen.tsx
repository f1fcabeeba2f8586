import ReportFormLoader from '../../components/activity/ReportFormLoader';
import ResolveReportForm from '../../components/activity/ResolveReportForm';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';

export default function ResolveReportScreen({
  route,
}: ScreenProps<'ResolveReport'>) {
  return (
    <Screen background="surface" hasBottomBar>
      <ScreenHeader title="Mark resolved" leading="close" />
      <ReportFormLoader
        reportId={route.params.reportId}
        renderForm={report => <ResolveReportForm report={report} />}
      />
    </Screen>
  );
}
