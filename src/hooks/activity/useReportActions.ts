import type { ReportDetail } from '../../api/generated';
import { useCurrentUser } from '../../stores/sessionStore';
import { isUnresolved } from '../../utils/reportRules';
import { useSafetyActions } from '../moderation/useSafetyActions';
import { useCommunityActions } from './useCommunityActions';
import { useOwnerActions, type ReportMenuAction } from './useOwnerActions';

/** Chooses the actions for the viewer's role and the report's status. */
export function useReportActions(report: ReportDetail) {
  const community = useCommunityActions(report);
  const owner = useOwnerActions(report.id);
  const safetyActions = useSafetyActions({ report });
  const isModerator = useCurrentUser()?.isModerator;
  const isHidden = report.status === 'hidden';

  function listBarActions(): ReportMenuAction[] {
    if (isHidden || owner.delete.isBusy) {
      return report.isAuthor ? [owner.delete] : [];
    }
    if (report.isAuthor && isUnresolved(report)) {
      return [owner.resolve, owner.edit, community.comment];
    }
    if (report.isAuthor) {
      return [
        community.comment,
        report.status === 'resolved' ? owner.reopen : owner.edit,
      ];
    }
    if (isUnresolved(report) && !report.hasConfirmed) {
      return [community.confirm, community.toggleFollow, community.comment];
    }
    return [community.comment, community.toggleFollow];
  }

  function listMenuActions(): ReportMenuAction[] {
    const removalActions = report.anonymous
      ? [owner.delete]
      : [owner.hideName, owner.delete];
    if (isHidden) {
      return report.isAuthor ? removalActions : [];
    }
    if (report.isAuthor) {
      return [
        community.copy,
        community.toggleFollow,
        ...(report.status === 'resolved' ? [owner.reopen] : []),
        owner.edit,
        ...removalActions,
      ];
    }
    return isModerator && isUnresolved(report)
      ? [community.copy, owner.resolve]
      : [community.copy];
  }

  return {
    headerActions: isHidden ? [] : [community.share],
    barActions: listBarActions(),
    menuActions: [...listMenuActions(), ...safetyActions],
  };
}
