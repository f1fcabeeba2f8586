import type { ReportStatus } from '../../api/generated';
import { STATUS_METADATA } from '../../config/statuses';
import Badge from '../ui/Badge';

type Props = { status: ReportStatus; isShort?: boolean };

export default function ReportStatusBadge({ status, isShort = false }: Props) {
  const { label, shortLabel, icon, tone } = STATUS_METADATA[status];

  return <Badge label={isShort ? shortLabel : label} icon={icon} tone={tone} />;
}
