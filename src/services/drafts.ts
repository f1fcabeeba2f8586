import { persistState } from '../stores/createPersistedStore';
import { getDraft, setDraft, useDraftStore } from '../stores/draftStore';
import { removeOutboxItem } from '../stores/outboxStore';
import type { Draft } from '../types/draft';
import { deleteUnqueuedMedia } from './outbox/outbox';
import type { OutboxItem, ReportAction } from './outbox/types';

/** Returns null while a required part of the draft is missing. */
export function buildReportAction({
  reportId,
  media,
  location,
  details,
}: Draft): ReportAction | null {
  const { category, title, description = '', anonymous = false } = details;
  if (media.length === 0 || !location || !category || !title) {
    return null;
  }
  return {
    kind: 'report',
    reportId,
    media,
    location,
    details: { category, title, description, anonymous },
  };
}

export async function discardDraft(userId: string): Promise<void> {
  const media = getDraft(userId)?.media ?? [];
  await Promise.allSettled([setDraft(userId, undefined)]);
  await deleteUnqueuedMedia(media);
  // Deleting the files may have freed the space that a write lacked.
  await persistState(useDraftStore);
}

/** The report keeps its id, so its uploaded files stay valid. */
export async function moveReportToDraft(
  { localId, userId }: OutboxItem,
  { reportId, media, location, details }: ReportAction,
): Promise<void> {
  await discardDraft(userId);
  await setDraft(userId, {
    reportId,
    step: 'review',
    media,
    location,
    details,
  });
  await removeOutboxItem(localId);
}
