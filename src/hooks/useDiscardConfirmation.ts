import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { parseApiError } from '../api/errors';
import {
  requestConfirmation,
  resolveConfirmation,
} from '../stores/dialogStore';
import { getCurrentUser } from '../stores/sessionStore';
import { useCloseScreen } from './useCloseScreen';

type Options = {
  title: string;
  message: string;
  /** The request that saves the form. Discarding cannot cancel it. */
  submission?: Pick<UseMutationResult, 'isPending' | 'error'>;
  /** Also asks after the session has ended, for work that no draft holds. */
  asksWithoutSession?: boolean;
  onDiscard?(): void;
};

/**
 * Asks before the screen closes with unsaved changes, whether by its header,
 * Android's back or iOS's swipe. Returns a function that closes it after a save.
 */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  { title, message, submission, asksWithoutSession, onDiscard }: Options,
): () => void {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isSavedRef = useRef(false);
  // A count, because a second attempt to leave starts before the first one's dialog resolves.
  const pendingConfirmationCountRef = useRef(0);
  const onDiscardRef = useRef(onDiscard);
  const [ownerId] = useState(() => getCurrentUser()?.id);
  const mayBeSaved =
    submission?.isPending || parseApiError(submission?.error).isTransient;

  const dismissConfirmation = useCallback(() => {
    if (pendingConfirmationCountRef.current > 0) {
      resolveConfirmation(false);
    }
  }, []);

  // The deferred back action would close a screen that opened above this one.
  useEffect(
    () => navigation.addListener('blur', dismissConfirmation),
    [navigation, dismissConfirmation],
  );

  // A suspension or the end of a session can unmount the form without a blur.
  useEffect(() => dismissConfirmation, [dismissConfirmation]);

  // Media can finish preparing while the confirmation is open.
  useEffect(() => {
    onDiscardRef.current = onDiscard;
    if (!hasUnsavedChanges) {
      dismissConfirmation();
    }
  }, [onDiscard, hasUnsavedChanges, dismissConfirmation]);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    // Another person must not be offered to keep editing this user's text.
    const canAsk = asksWithoutSession || getCurrentUser()?.id === ownerId;
    if (isSavedRef.current || !canAsk) {
      navigation.dispatch(data.action);
      return;
    }
    pendingConfirmationCountRef.current++;
    const isConfirmed = await requestConfirmation({
      title,
      message: mayBeSaved
        ? 'It may have been saved already, so check afterwards. If not, your changes here will be lost.'
        : message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    pendingConfirmationCountRef.current--;
    if (isConfirmed) {
      onDiscardRef.current?.();
      navigation.dispatch(data.action);
    }
  });

  return function closeScreenAfterSave() {
    isSavedRef.current = true;
    dismissConfirmation();
    closeScreen();
  };
}
