import type { ReactElement } from 'react';
import type { ReportSummary } from '../../api/generated';
import { openReport } from '../../navigation/openReport';
import type { Coordinates } from '../../types/geo';
import PagedList, { type PagedQuery } from '../ui/PagedList';
import ReportCard from './ReportCard';
import ReportCardSkeleton from './ReportCardSkeleton';

type Props = {
  query: PagedQuery<ReportSummary>;
  emptyState: ReactElement | null;
  header?: ReactElement | null;
  /** The point that distances are measured from. */
  origin?: Coordinates;
  scrollResetKey?: string;
  onRefresh?(): Promise<unknown>;
};

function getReportId(report: ReportSummary): string {
  return report.id;
}

export default function ReportList({ origin, ...listProps }: Props) {
  return (
    <PagedList
      getItemKey={getReportId}
      renderItem={report => (
        <ReportCard report={report} origin={origin} onPress={openReport} />
      )}
      skeleton={<ReportCardSkeleton />}
      {...listProps}
    />
  );
}
