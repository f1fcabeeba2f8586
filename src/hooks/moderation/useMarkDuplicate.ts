import { markDuplicate, type ReportSummary } from '../../api/generated';
import { useCloseScreen } from '../useCloseScreen';
import { useModerationAction } from './useModerationAction';

export function useMarkDuplicate(
  report: ReportSummary,
  original: ReportSummary,
) {
  const closeScreen = useCloseScreen();

  return useModerationAction({
    request: () =>
      markDuplicate({
        path: { id: report.id },
        body: { duplicateOfId: original.id },
      }),
    successMessage: `Marked as a duplicate of report ${original.reportNumber}.`,
    confirmation: {
      title: `Duplicate of report\u00a0${original.reportNumber}?`,
      message: `Report ${report.reportNumber} will leave Explore and link to “${original.title}”. Its author and followers will follow that one.`,
      confirmLabel: 'Mark duplicate',
    },
    onSuccess: closeScreen,
  });
}
