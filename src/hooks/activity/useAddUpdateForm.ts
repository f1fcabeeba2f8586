import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { requireSignIn } from '../../navigation/signInFlow';
import { deleteLocalMedia } from '../../services/media/localMedia';
import { enqueueOutboxItem } from '../../services/outbox/outbox';
import type { UpdateAction } from '../../services/outbox/types';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useUpdateForm } from './useUpdateForm';

export type AddUpdateTarget = {
  reportId: string;
  reportTitle: string;
  /** A failed update to edit. Its outbox item is unchanged until posting replaces it. */
  failedUpdate?: UpdateAction;
};

export function useAddUpdateForm({
  reportId,
  reportTitle,
  failedUpdate,
}: AddUpdateTarget) {
  const [updateId] = useState(() => failedUpdate?.updateId ?? createUuid());
  const [updateKind, setUpdateKind] = useState(
    failedUpdate?.updateKind ?? 'comment',
  );
  const [photo, setPhoto] = useState(failedUpdate?.photo ?? null);
  const [isPreparingPhoto, setIsPreparingPhoto] = useState(false);
  const form = useUpdateForm({
    targetId: failedUpdate?.updateId ?? reportId,
    isTextRequired: true,
    initialText: failedUpdate?.text,
  });

  const hasChangedPhoto = photo?.id !== failedUpdate?.photo?.id;
  const unsavedPhotos = photo && hasChangedPhoto ? [photo] : [];
  const closeScreenAfterSave = useDiscardConfirmation(
    form.hasChangedText || hasChangedPhoto || isPreparingPhoto,
    {
      title: failedUpdate ? 'Discard your changes?' : 'Discard this update?',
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

  return {
    control: form.control,
    updateKind,
    setUpdateKind,
    photo,
    setPhoto,
    isPreparingPhoto,
    setIsPreparingPhoto,
    isPosting: posting.isPending,
    error: posting.error,
    postUpdate: form.handleSubmit(({ text }) =>
      requireSignIn(() =>
        posting.mutate(text, { onSuccess: closeScreenAfterSave }),
      ),
    ),
  };
}
