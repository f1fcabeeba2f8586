import { persistState } from '../stores/createPersistedStore';
import { getDraft, setDraft, useDraftStore } from '../stores/draftStore';
import { removeOutboxItem } from '../stores/outboxStore';
import type { Draft } from '../types/draft';
import { deleteUnqueuedMedia } from './outbox/outbox';
import type { OutboxItem, ReportAction } from './outbox/types';
import { getServices } from './registry';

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

/** Returns the draft to its media step if one of its files is not in `fileNames`. */
export function omitMissingMedia(draft: Draft, fileNames: string[]): Draft {
  const media = draft.media.filter(item => fileNames.includes(item.fileName));
  return media.length < draft.media.length
    ? { ...draft, step: 'media', media }
    : draft;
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
  const draft: Draft = { reportId, step: 'review', media, location, details };
  const fileNames = await getServices().files.listFileNames();
  await discardDraft(userId);
  await setDraft(userId, omitMissingMedia(draft, fileNames));
  await removeOutboxItem(localId);
}
