import { memo } from 'react';
import type { ReportSummary } from '../../api/generated';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import type { Coordinates } from '../../types/geo';
import { describeReport } from '../../utils/describeReport';
import Card from '../ui/Card';
import ReportCardContent from './ReportCardContent';

type Props = {
  report: ReportSummary;
  onPress(reportId: string): void;
  /** The point that the distance is measured from. */
  origin?: Coordinates;
  variant?: 'outlined' | 'plain';
};

function ReportCard({ report, onPress, origin, variant }: Props) {
  const relativeTime = useRelativeTime(report.createdAt);

  return (
    <Card
      variant={variant}
      aria-label={describeReport(report, relativeTime, origin)}
      onPress={() => onPress(report.id)}
    >
      <ReportCardContent
        report={report}
        relativeTime={relativeTime}
        origin={origin}
      />
    </Card>
  );
}

export default memo(ReportCard);
