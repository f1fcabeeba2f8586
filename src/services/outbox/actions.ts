import { getFailureMessage } from '../../api/errorMessages';
import type { FailureCode } from '../../api/errors';
import type { LocalMedia } from '../../types/media';
import type { OutboxAction, ReportAction, UpdateAction } from './types';

/** True for the actions that hold the user's own words or files. */
export function hasContent(
  action: OutboxAction,
): action is ReportAction | UpdateAction {
  return action.kind === 'report' || action.kind === 'update';
}

export function getActionMedia(action: OutboxAction): LocalMedia[] {
  if (action.kind === 'report') {
    return action.media;
  }
  return action.kind === 'update' && action.photo ? [action.photo] : [];
}

/** Actions with the same key write the same row on the server. */
export function getTargetKey(action: OutboxAction): string {
  switch (action.kind) {
    case 'update':
      return `update/${action.updateId}`;
    case 'flag':
      return `flag/${action.updateId ?? action.reportId}`;
    case 'unfollow':
      return `follow/${action.reportId}`;
    default:
      return `${action.kind}/${action.reportId}`;
  }
}

export function describeFailure(
  action: OutboxAction,
  code: FailureCode,
): string {
  const isOnComment = action.kind === 'flag' && action.updateId !== null;
  return code === 'not_found' && !isOnComment
    ? 'This report is no longer available.'
    : getFailureMessage(code);
}
