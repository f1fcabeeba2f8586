import { getDraft, setDraft, useDraftStore } from '../stores/draftStore';
import {
  isMediaUploaded,
  removeUploadedMediaIds,
  updateOutboxItem,
  useOutboxStore,
} from '../stores/outboxStore';
import type { LocalMedia } from '../types/media';
import { omitMissingMedia } from './drafts';
import { deleteFiles, getMediaFileNames } from './media/localMedia';
import { getActionMedia } from './outbox/actions';
import { getServices } from './registry';

function getReferencedMedia(): LocalMedia[] {
  const drafts = Object.values(useDraftStore.getState().draftsByUserId);
  const { items } = useOutboxStore.getState();
  return [
    ...drafts.flatMap(draft => draft?.media ?? []),
    ...items.flatMap(item => getActionMedia(item.action)),
  ];
}

/** A process that ends during Submit or Edit leaves a report in both stores. */
export async function removeSubmittedDrafts(): Promise<void> {
  for (const { userId, action } of useOutboxStore.getState().items) {
    if (getDraft(userId)?.reportId === action.reportId) {
      await setDraft(userId, undefined);
    }
  }
}

/** A write that a full disk rejected can leave a draft or item without its files. */
export async function reconcileMissingMedia(): Promise<void> {
  const fileNames = await getServices().files.listFileNames();
  const isMissing = ({ fileName }: LocalMedia) => !fileNames.includes(fileName);

  const { draftsByUserId } = useDraftStore.getState();
  const draftWrites = Object.entries(draftsByUserId).map(([userId, draft]) =>
    draft?.media.some(isMissing)
      ? setDraft(userId, omitMissingMedia(draft, fileNames))
      : undefined,
  );
  const { items } = useOutboxStore.getState();
  const itemWrites = items
    .filter(({ action, state }) =>
      getActionMedia(action)
        .filter(isMissing)
        // A queued item needs no file that it has uploaded; the uploads of a failed one can expire.
        .some(({ id }) => state === 'failed' || !isMediaUploaded(id)),
    )
    .map(({ localId }) =>
      updateOutboxItem(localId, { state: 'failed', lastError: 'file_missing' }),
    );
  await Promise.all([...draftWrites, ...itemWrites]);
}

/** Deletes the files, and the upload records, that no draft or item uses. */
export async function deleteUnreferencedMedia(): Promise<void> {
  const { files } = getServices();
  const media = getReferencedMedia();
  const referencedFileNames = getMediaFileNames(media);
  const unreferencedUris = (await files.listFileNames())
    .filter(fileName => !referencedFileNames.includes(fileName))
    .map(fileName => files.getUri(fileName));
  await deleteFiles(unreferencedUris);

  const { uploadedMediaIds } = useOutboxStore.getState();
  await removeUploadedMediaIds(
    uploadedMediaIds.filter(mediaId => !media.some(({ id }) => id === mediaId)),
  );
}
