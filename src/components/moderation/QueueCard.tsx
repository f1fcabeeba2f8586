import type { QueueItem } from '../../api/generated';
import { openReport } from '../../navigation/openReport';
import ReportCard from '../reports/ReportCard';
import Card from '../ui/Card';
import CommentQuote from './CommentQuote';
import DecisionButtons from './DecisionButtons';
import QueueCardHeader from './QueueCardHeader';
import QueueCardPreview from './QueueCardPreview';

type Props = { item: QueueItem };

export default function QueueCard({ item }: Props) {
  return (
    <Card>
      <QueueCardHeader item={item} />
      {item.targetType === 'report' ? (
        <ReportCard variant="plain" report={item.report} onPress={openReport} />
      ) : (
        <CommentQuote item={item} onPress={openReport} />
      )}
      <QueueCardPreview item={item} />
      <DecisionButtons item={item} />
    </Card>
  );
}
