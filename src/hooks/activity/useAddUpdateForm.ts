import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { requireSignIn } from '../../navigation/signInFlow';
import { deleteLocalMedia } from '../../services/media/localMedia';
import { enqueueOutboxItem } from '../../services/outbox/outbox';
import type { UpdateAction } from '../../services/outbox/types';
import { updateOutboxItem } from '../../stores/outboxStore';
import type { LocalMedia } from '../../types/media';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useUpdateForm } from './useUpdateForm';

export type AddUpdateTarget = {
  reportId: string;
  reportTitle: string;
  /** A failed outbox item to edit. Posting replaces it. */
  failedItem?: { localId: string; action: UpdateAction };
};

export function useAddUpdateForm({
  reportId,
  reportTitle,
  failedItem,
}: AddUpdateTarget) {
  const failedUpdate = failedItem?.action;
  const [updateId] = useState(() => failedUpdate?.updateId ?? createUuid());
  const [updateKind, setUpdateKind] = useState(
    failedUpdate?.updateKind ?? 'comment',
  );
  const [photo, setPhoto] = useState(failedUpdate?.photo ?? null);
  const form = useUpdateForm({
    targetId: failedUpdate?.updateId ?? reportId,
    isTextRequired: true,
    initialText: failedUpdate?.text,
  });

  const unsavedPhotos = photo && !failedItem ? [photo] : [];
  const closeAfterSave = useDiscardConfirmation(
    form.hasChangedText || unsavedPhotos.length > 0,
    {
      title: failedItem ? 'Discard your changes?' : 'Discard this update?',
      message: 'What you have added here will be lost.',
      onDiscard: () => {
        form.deleteDraft();
        deleteLocalMedia(unsavedPhotos);
      },
    },
  );

  const posting = useMutation({
    mutationFn: (text: string) =>
      enqueueOutboxItem({
        kind: 'update',
        reportId,
        reportTitle,
        updateId,
        updateKind,
        text,
        photo,
      }),
    onSuccess: form.deleteDraft,
  });

  function changePhoto(nextPhoto: LocalMedia | null) {
    setPhoto(nextPhoto);
    if (failedItem) {
      // PhotoField deletes a removed file at once, so the item must stop referring to it.
      updateOutboxItem(failedItem.localId, {
        action: { ...failedItem.action, photo: nextPhoto },
      });
    }
  }

  return {
    control: form.control,
    updateKind,
    setUpdateKind,
    photo,
    changePhoto,
    isPosting: posting.isPending,
    error: posting.error,
    postUpdate: form.handleSubmit(({ text }) =>
      requireSignIn(() => posting.mutate(text, { onSuccess: closeAfterSave })),
    ),
  };
}
