import { useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getCurrentUser } from '../../stores/sessionStore';
import { getUpdateDraft, setUpdateDraft } from '../../stores/updateDraftStore';

/**
 * Stores a text of this screen's form while it differs from `initialText`,
 * so that it survives the end of the process.
 */
export function useTextDraft(draftId: string, initialText: string) {
  const routeName = useRoute().name;
  const [key] = useState(
    () => `${getCurrentUser()?.id}/${routeName}/${draftId}`,
  );
  const saveText = useCallback(
    (text: string) =>
      setUpdateDraft(key, text.trim() === initialText ? undefined : text),
    [key, initialText],
  );

  return {
    restoredText: getUpdateDraft(key) ?? initialText,
    saveText,
    deleteDraft: () => setUpdateDraft(key, undefined),
  };
}
