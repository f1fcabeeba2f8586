import ReportDetailSkeleton from '../../components/reportDetail/ReportDetailSkeleton';
import ReportFallback from '../../components/reportDetail/ReportFallback';
import ReportView from '../../components/reportDetail/ReportView';
import SavedResultsBanner from '../../components/ui/SavedResultsBanner';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useOutboxItems } from '../../hooks/outbox/useOutboxItems';
import { useLiveReport } from '../../hooks/realtime/useLiveReport';
import { findCachedRows } from '../../hooks/reports/cachedRows';
import { isReportUnavailable, useReport } from '../../hooks/reports/useReport';
import type { ScreenProps } from '../../navigation/types';
import { applyPendingReactions } from '../../utils/applyPendingReactions';

export default function ReportDetailScreen({
  route,
}: ScreenProps<'ReportDetail'>) {
  const { reportId } = route.params;
  const query = useReport(reportId);
  const outboxItems = useOutboxItems(reportId);
  useLiveReport(reportId);

  if (!query.data || isReportUnavailable(query.error)) {
    return (
      <Screen background="surface">
        <ScreenHeader title="Report" />
        <ReportFallback
          query={query}
          skeleton={<ReportDetailSkeleton />}
          savedReport={findCachedRows(reportId)[0]}
        />
      </Screen>
    );
  }
  return (
    <Screen background="surface" hasBottomBar>
      <ReportView
        report={applyPendingReactions(query.data, outboxItems)}
        offlineBanner={<SavedResultsBanner query={query} />}
      />
    </Screen>
  );
}
