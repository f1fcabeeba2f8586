import type { ReactElement } from 'react';
import type { ReportSummary } from '../../api/generated';
import { useDevicePoint } from '../../hooks/device/useDevicePoint';
import type { OutboxItem } from '../../services/outbox/types';
import ReportList from '../reports/ReportList';
import type { PagedQuery } from '../ui/PagedList';
import UnsentSection from './UnsentSection';

type Props = {
  query: PagedQuery<ReportSummary>;
  unsentItems: OutboxItem[];
  /** Separates the reports from the unsent items above them. */
  listLabel: string;
  emptyState: ReactElement;
};

/** One segment of My Reports. */
export default function MyReportList({
  query,
  unsentItems,
  listLabel,
  emptyState,
}: Props) {
  const devicePoint = useDevicePoint();
  const hasUnsentItems = unsentItems.length > 0;
  const isListEmpty = query.data?.pages[0].items.length === 0;

  const unsentSection = (
    <UnsentSection
      items={unsentItems}
      listLabel={isListEmpty ? null : listLabel}
    />
  );

  return (
    <ReportList
      query={query}
      origin={devicePoint}
      header={hasUnsentItems ? unsentSection : null}
      emptyState={hasUnsentItems ? null : emptyState}
    />
  );
}
