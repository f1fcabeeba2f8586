import { signOut } from '../../services/signOut';
import { requestConfirmation } from '../../stores/dialogStore';
import { getDraft, isDraftEmpty } from '../../stores/draftStore';
import { showToast } from '../../stores/toastStore';
import { listUpdateDraftKeys } from '../../stores/updateDraftStore';
import { formatList } from '../../utils/formatList';
import { formatCount } from '../../utils/formatQuantity';
import { useUnsentItems } from '../outbox/useUnsentItems';

/** Returns a sign-out that asks first if it would delete unsent work. */
export function useSignOut() {
  const unsentCount = useUnsentItems().length;

  return async function confirmSignOut(userId: string) {
    const draft = getDraft(userId);
    const unsentWork = [
      unsentCount > 0 && formatCount(unsentCount, 'unsent item'),
      draft && !isDraftEmpty(draft) && 'your draft report',
      listUpdateDraftKeys(userId).length > 0 &&
        'your unfinished update or edit',
    ].filter(name => typeof name === 'string');
    const description = formatList(unsentWork, 'and');
    const isConfirmed =
      unsentWork.length === 0 ||
      (await requestConfirmation({
        title: 'Sign out before sending?',
        message: `Signing out deletes ${description} from this phone.`,
        confirmLabel: 'Delete and sign out',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await signOut();
      showToast('You have signed out.');
    }
  };
}
