import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { getFailureMessage } from '../../api/errorMessages';
import {
  hasErrorCode,
  parseApiError,
  type FailureCode,
} from '../../api/errors';
import { getProfile } from '../../api/generated';
import { moveReportToDraft } from '../../services/drafts';
import { hasContent } from '../../services/outbox/actions';
import {
  discardOutboxItem,
  runTaskIfUnposted,
} from '../../services/outbox/outbox';
import type { OutboxItem } from '../../services/outbox/types';
import { requestConfirmation } from '../../stores/dialogStore';
import { getDraft, isDraftEmpty } from '../../stores/draftStore';
import { getCurrentUser, setCurrentUser } from '../../stores/sessionStore';
import { showErrorToast, showToast } from '../../stores/toastStore';

/** Asks the server whether a known suspension still holds, and returns the code that prevents editing. */
async function fetchEditFailureCode({
  lastError,
}: OutboxItem): Promise<FailureCode | null> {
  if (lastError !== 'account_suspended' && !getCurrentUser()?.isSuspended) {
    return null;
  }
  try {
    const { data } = await getProfile();
    setCurrentUser(data);
    return data.isSuspended ? 'account_suspended' : null;
  } catch (error) {
    return parseApiError(error).code;
  }
}

async function confirmDraftReplacement(userId: string): Promise<boolean> {
  const draft = getDraft(userId);
  return (
    !draft ||
    isDraftEmpty(draft) ||
    requestConfirmation({
      title: 'Replace your draft?',
      message:
        'You have started another report. Editing this one deletes that draft.',
      confirmLabel: 'Replace',
      isDestructive: true,
    })
  );
}

async function confirmDiscard({ action }: OutboxItem): Promise<boolean> {
  return (
    !hasContent(action) ||
    requestConfirmation({
      title: `Discard this ${action.kind}?`,
      message:
        'Its text and files will be deleted from this phone, and it will not be posted.',
      confirmLabel: 'Discard',
      isDestructive: true,
    })
  );
}

function showActionError(error: unknown): void {
  if (hasErrorCode(error, 'network_error') && !isCancel(error)) {
    showToast(
      'This may already be posted. Connect so that Dawuro can check.',
      'error',
    );
  } else {
    showErrorToast(error);
  }
}

export function useOutboxItemActions(item: OutboxItem) {
  const navigation = useNavigation();
  const { action, localId, userId } = item;

  async function openEditor() {
    if (action.kind === 'report') {
      await moveReportToDraft(item, action);
      navigation.navigate('NewReport');
    } else {
      navigation.navigate('AddUpdate', {
        reportId: action.reportId,
        outboxItemId: localId,
      });
    }
  }

  async function editItem() {
    // No editor opens for a suspended user, so the item must stay in the outbox.
    const failureCode = await fetchEditFailureCode(item);
    if (!navigation.isFocused() || getCurrentUser()?.id !== userId) {
      return;
    }
    if (failureCode) {
      showToast(getFailureMessage(failureCode), 'error');
      return;
    }
    if (action.kind === 'report' && !(await confirmDraftReplacement(userId))) {
      return;
    }
    const draft = getDraft(userId);
    await runTaskIfUnposted(item, async () => {
      // The user can leave, or change the draft, during the request to the server.
      if (navigation.isFocused() && getDraft(userId) === draft) {
        await openEditor();
      }
    });
  }

  async function discardItem() {
    if (await confirmDiscard(item)) {
      await discardOutboxItem(item);
    }
  }

  function handleError(error: unknown) {
    if (getCurrentUser()?.id === userId) {
      showActionError(error);
    }
  }

  return {
    edit: useMutation({ mutationFn: editItem, onError: handleError }),
    discard: useMutation({ mutationFn: discardItem, onError: handleError }),
  };
}
