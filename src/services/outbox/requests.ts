import { hasErrorCode } from '../../api/errors';
import {
  confirmReport,
  createReport,
  createUpdate,
  flagReport,
  flagUpdate,
  followReport,
  getReport,
  getUpdate,
  unfollowReport,
  type ReportDetail,
} from '../../api/generated';
import type { OutboxAction, ReportAction, UpdateAction } from './types';

/** Resolves the changed report, if the route returns it. */
export async function postAction(
  action: OutboxAction,
): Promise<ReportDetail | undefined> {
  const path = { id: action.reportId };
  switch (action.kind) {
    case 'report': {
      const body = {
        id: action.reportId,
        mediaIds: action.media.map(media => media.id),
        ...action.details,
        ...action.location,
      };
      return (await createReport({ body })).data;
    }
    case 'update': {
      const body = {
        id: action.updateId,
        kind: action.updateKind,
        text: action.text,
        mediaId: action.photo?.id,
      };
      await createUpdate({ path, body });
      return undefined;
    }
    case 'flag': {
      const body = { reason: action.reason };
      await (action.updateId
        ? flagUpdate({ path: { id: action.updateId }, body })
        : flagReport({ path, body }));
      return undefined;
    }
    case 'confirm':
      return (await confirmReport({ path })).data;
    case 'follow':
      return (await followReport({ path })).data;
    case 'unfollow':
      return (await unfollowReport({ path })).data;
  }
}

/** Asks the server whether a request whose response was lost took effect. */
export async function fetchIsActionPosted(
  action: ReportAction | UpdateAction,
): Promise<boolean> {
  try {
    await (action.kind === 'report'
      ? getReport({ path: { id: action.reportId } })
      : getUpdate({ path: { id: action.updateId } }));
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return false;
    }
    throw error;
  }
}
