import type { ReportStatus } from '../../api/generated';
import { STATUSES } from '../../config/statuses';
import Badge from '../ui/Badge';

type Props = { status: ReportStatus; isShort?: boolean };

export default function StatusBadge({ status, isShort = false }: Props) {
  const { label, shortLabel, icon, tone } = STATUSES[status];

  return <Badge label={isShort ? shortLabel : label} icon={icon} tone={tone} />;
}
