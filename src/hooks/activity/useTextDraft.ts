import { useRoute } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { getFailureMessage } from '../../api/errorMessages';
import { getCurrentUser } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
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
  // Each keystroke is a write, so only the first failure is shown.
  const hasShownFailureRef = useRef(false);
  const saveText = useCallback(
    (text: string) => {
      const isChanged = text.trim() !== initialText;
      setUpdateDraft(key, isChanged ? text : undefined).then(isStored => {
        if (isChanged && !isStored && !hasShownFailureRef.current) {
          hasShownFailureRef.current = true;
          showToast(getFailureMessage('storage_error'), 'error');
        }
      });
    },
    [key, initialText],
  );

  return {
    restoredText: getUpdateDraft(key) ?? initialText,
    saveText,
    deleteDraft() {
      setUpdateDraft(key, undefined);
    },
  };
}
