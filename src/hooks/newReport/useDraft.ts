import { useCallback, useState } from 'react';
import {
  createEmptyDraft,
  getDraft,
  setDraft,
  useDraftStore,
} from '../../stores/draftStore';
import type { Draft } from '../../types/draft';

export type StepProps = {
  draft: Draft;
  onChange(changes: Partial<Draft>): void;
};

/** Returns the user's draft. Each change is written to the phone at once. */
export function useDraft(userId: string) {
  const [emptyDraft] = useState(createEmptyDraft);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const draft =
    useDraftStore(state => state.draftsByUserId[userId]) ?? emptyDraft;

  const updateDraft = useCallback(
    (changes: Partial<Draft>) => {
      setDraft(userId, {
        ...(getDraft(userId) ?? emptyDraft),
        ...changes,
      }).then(
        () => setHasSaveFailed(false),
        () => setHasSaveFailed(true),
      );
    },
    [userId, emptyDraft],
  );

  return { draft, updateDraft, hasSaveFailed };
}
