import type { ReportDetail, TimelineEntry } from '../../api/generated';
import { formatTimestamp } from '../../utils/ghanaTime';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import TimelineRow from './TimelineRow';
import UpdateMenu from './UpdateMenu';
import UpdatePhoto from './UpdatePhoto';

type Props = { entry: TimelineEntry; report: ReportDetail; isLast: boolean };

/** A posted comment or progress update. */
export default function UpdateRow({ entry, report, isLast }: Props) {
  const isAnonymous = entry.isByReporter && report.anonymous;

  return (
    <TimelineRow
      marker={<Avatar name={isAnonymous ? null : entry.authorName} />}
      title={entry.authorName ?? ''}
      badges={
        <>
          {entry.isByReporter && <Badge label="Reporter" tone="info" />}
          {entry.kind === 'progress' && <Badge label="Progress" />}
        </>
      }
      caption={formatTimestamp(entry.createdAt)}
      text={entry.text}
      menuButton={<UpdateMenu entry={entry} report={report} />}
      isHidden={entry.hidden}
      isLast={isLast}
    >
      {entry.media && <UpdatePhoto photo={entry.media} />}
    </TimelineRow>
  );
}
