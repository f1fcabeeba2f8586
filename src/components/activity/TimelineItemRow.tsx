import type { ReportDetail } from '../../api/generated';
import { STATUS_METADATA } from '../../config/statuses';
import type { TimelineItem } from '../../hooks/activity/useTimeline';
import { formatTimestamp } from '../../utils/ghanaTime';
import Avatar from '../ui/Avatar';
import IconTile from '../ui/IconTile';
import { describeStatusChange } from './describeStatusChange';
import EarlierActivityRow from './EarlierActivityRow';
import TimelineRow from './TimelineRow';
import UnsentUpdateRow from './UnsentUpdateRow';
import UpdateMenu from './UpdateMenu';
import UpdatePhoto from './UpdatePhoto';
import UpdateRow from './UpdateRow';

type Props = { item: TimelineItem; report: ReportDetail; isLast: boolean };

export default function TimelineItemRow({ item, report, isLast }: Props) {
  if (item.type === 'creation') {
    return (
      <TimelineRow
        marker={<Avatar name={report.anonymous ? null : report.authorName} />}
        title={`${report.authorName} reported this`}
        caption={formatTimestamp(report.createdAt)}
        isLast={isLast}
      />
    );
  }
  if (item.type === 'gap') {
    return <EarlierActivityRow query={item.query} />;
  }
  if (item.type === 'unsent') {
    return (
      <UnsentUpdateRow
        outboxItem={item.outboxItem}
        update={item.update}
        isLast={isLast}
      />
    );
  }

  const { entry } = item;
  if (entry.newStatus === null) {
    return <UpdateRow entry={entry} report={report} isLast={isLast} />;
  }
  const isAfterPhoto = entry.media?.id === report.resolutionPhoto?.id;
  const { icon, tone } = STATUS_METADATA[entry.newStatus];
  return (
    <TimelineRow
      marker={<IconTile icon={icon} tone={tone} shape="circle" />}
      {...describeStatusChange(entry.newStatus, entry, report)}
      text={entry.text}
      menuButton={<UpdateMenu entry={entry} report={report} />}
      isHidden={entry.hidden}
      isLast={isLast}
    >
      {entry.media && !isAfterPhoto && <UpdatePhoto photo={entry.media} />}
    </TimelineRow>
  );
}
