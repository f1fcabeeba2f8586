import { useState, type ReactNode } from 'react';
import type { ReportDetail } from '../../api/generated';
import { useReportActions } from '../../hooks/activity/useReportActions';
import MenuSheet from '../ui/MenuSheet';
import ScreenHeader from '../ui/ScreenHeader';
import ReportActionBar from './ReportActionBar';
import ReportContent from './ReportContent';

type Props = { report: ReportDetail; offlineBanner: ReactNode };

export default function ReportView({ report, offlineBanner }: Props) {
  const { headerActions, barActions, menuActions } = useReportActions(report);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = `Report ${report.reportNumber}`;

  return (
    <>
      <ScreenHeader
        title={title}
        actions={[
          ...headerActions,
          {
            icon: 'dots-vertical',
            label: 'More options',
            onPress: () => setIsMenuOpen(true),
          },
        ]}
      />
      {offlineBanner}
      <ReportContent report={report} />
      <ReportActionBar actions={barActions} />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        actions={menuActions}
      />
    </>
  );
}
