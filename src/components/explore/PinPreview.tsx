import { hasErrorCode } from '../../api/errors';
import { useExploreParams } from '../../hooks/explore/useExploreParams';
import { openReport } from '../../navigation/openReport';
import { useLiveReport } from '../../hooks/realtime/useLiveReport';
import { findCachedRows } from '../../hooks/reports/cachedRows';
import { useReport } from '../../hooks/reports/useReport';
import ReportCard from '../reports/ReportCard';
import Notice from '../ui/Notice';
import PreviewFallback from './PreviewFallback';

type Props = { reportId: string };

export default function PinPreview({ reportId }: Props) {
  const query = useReport(reportId);
  useLiveReport(reportId);
  const { origin } = useExploreParams();
  const report = query.data ?? findCachedRows(reportId)[0];

  if (hasErrorCode(query.error, 'not_found')) {
    return <Notice message="This report is no longer available" />;
  }
  return report ? (
    <ReportCard
      report={report}
      origin={origin}
      variant="plain"
      onPress={openReport}
    />
  ) : (
    <PreviewFallback query={query} />
  );
}
