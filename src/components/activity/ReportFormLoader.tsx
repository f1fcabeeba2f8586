import { useState, type ReactElement, type ReactNode } from 'react';
import type { ReportDetail } from '../../api/generated';
import { useReport } from '../../hooks/reports/useReport';
import ReportFallback from '../reportDetail/ReportFallback';

type Props = {
  reportId: string;
  skeleton: ReactElement;
  renderForm(report: ReportDetail): ReactNode;
};

/**
 * Gives a form the report as it first loaded. A later live update, or the cache
 * reset at the end of a session, must not unmount the form with its text.
 */
export default function ReportFormLoader({
  reportId,
  skeleton,
  renderForm,
}: Props) {
  const query = useReport(reportId);
  const [report, setReport] = useState(query.data);

  if (!report && query.data) {
    setReport(query.data);
  }
  if (report) {
    return renderForm(report);
  }
  return <ReportFallback query={query} skeleton={skeleton} />;
}
