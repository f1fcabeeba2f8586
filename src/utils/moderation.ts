import type {
  ActionSummary,
  ReportSummary,
  TargetType,
} from '../api/generated';
import { MODERATION_ACTIONS } from '../config/moderation';

/** `report` is the target, or the report that the target is a comment on. */
export function getAllowedDecisions(
  targetType: TargetType,
  report: ReportSummary,
  isHidden: boolean,
) {
  const isReport = targetType === 'report';
  const isModerated = isHidden || (isReport && report.status === 'duplicate');
  return {
    canHide: !isHidden,
    canRestore: isModerated,
    canMarkDuplicate: isReport && !isModerated,
  };
}

export function describeAction({ kind, moderatorName }: ActionSummary): string {
  const name = moderatorName ?? 'a former moderator';
  return `${MODERATION_ACTIONS[kind].label} by ${name}`;
}
