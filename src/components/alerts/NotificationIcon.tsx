import type { EventKind } from '../../api/generated';
import { STATUS_METADATA } from '../../config/statuses';
import type { Tone } from '../../config/theme';
import type { IconName } from '../ui/Icon';
import IconTile from '../ui/IconTile';

type Props = { kind: EventKind };

const ICONS: Record<EventKind, { icon: IconName; tone: Tone }> = {
  new_report: { icon: 'map-marker-radius', tone: 'info' },
  comment: { icon: 'comment-outline', tone: 'neutral' },
  progress: { icon: 'progress-wrench', tone: 'info' },
  acknowledged: STATUS_METADATA.acknowledged_by_community,
  resolved: STATUS_METADATA.resolved,
  reopened: { icon: 'refresh', tone: 'info' },
  hidden: STATUS_METADATA.hidden,
  duplicate: STATUS_METADATA.duplicate,
  restored: { icon: 'eye-outline', tone: 'success' },
};

export default function NotificationIcon({ kind }: Props) {
  const { icon, tone } = ICONS[kind];

  return <IconTile icon={icon} tone={tone} shape="circle" />;
}
