import { getDraft, setDraft, useDraftStore } from '../stores/draftStore';
import {
  isMediaUploaded,
  removeUploadedMediaIds,
  updateOutboxItem,
  useOutboxStore,
} from '../stores/outboxStore';
import type { LocalMedia } from '../types/media';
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

/** A Discard that could not be stored leaves a draft or item without its files. */
export async function reconcileMissingMedia(): Promise<void> {
  const fileNames = await getServices().files.listFileNames();
  const hasFile = ({ fileName }: LocalMedia) => fileNames.includes(fileName);

  const { draftsByUserId } = useDraftStore.getState();
  const draftWrites = Object.entries(draftsByUserId).map(([userId, draft]) =>
    draft && !draft.media.every(hasFile)
      ? setDraft(userId, {
          ...draft,
          step: 'media',
          media: draft.media.filter(hasFile),
        })
      : undefined,
  );
  const { items } = useOutboxStore.getState();
  const itemWrites = items
    .filter(({ action }) =>
      getActionMedia(action).some(
        media => !hasFile(media) && !isMediaUploaded(media.id),
      ),
    )
    .map(({ localId }) =>
      updateOutboxItem(localId, {
        state: 'failed',
        lastError: 'discard_error',
      }),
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
