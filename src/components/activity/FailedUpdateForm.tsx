import { useReport } from '../../hooks/reports/useReport';
import type { UpdateAction } from '../../services/outbox/types';
import { isAnonymousAuthor } from '../../utils/reportRules';
import AddUpdateForm from './AddUpdateForm';

type Props = { failedUpdate: UpdateAction };

/** Does not wait for the report, so the text is reachable if that is deleted or hidden. */
export default function FailedUpdateForm({ failedUpdate }: Props) {
  const { reportId, reportTitle } = failedUpdate;
  const { data: report } = useReport(reportId);

  return (
    <AddUpdateForm
      target={{ reportId, reportTitle, failedUpdate }}
      isAnonymous={report !== undefined && isAnonymousAuthor(report)}
    />
  );
}
