import { StackActions, useNavigation } from '@react-navigation/native';
import { onlineManager, useMutation } from '@tanstack/react-query';
import {
  getReport,
  listDuplicateCandidates,
  type DuplicateCandidate,
} from '../../api/generated';
import { discardDraft } from '../../services/drafts';
import { enqueueOutboxItem } from '../../services/outbox/outbox';
import type { ReportAction } from '../../services/outbox/types';
import { setDraft } from '../../stores/draftStore';
import { showErrorToast, showToast } from '../../stores/toastStore';

const HINT_REQUEST_TIMEOUT_MS = 4000;

/** Resolves null offline and on any failure: the hint never blocks a report. */
async function findDuplicate({
  location,
  details,
}: ReportAction): Promise<DuplicateCandidate | null> {
  if (!onlineManager.isOnline()) {
    return null;
  }
  const { data } = await listDuplicateCandidates({
    query: { lat: location.lat, lng: location.lng, category: details.category },
    timeout: HINT_REQUEST_TIMEOUT_MS,
    throwOnError: false,
  });
  return data?.items[0] ?? null;
}

/** Resolves false without an answer, so that a follow can wait in the outbox. */
async function fetchIsReportRemoved(reportId: string): Promise<boolean> {
  const { error } = await getReport({
    path: { id: reportId },
    timeout: HINT_REQUEST_TIMEOUT_MS,
    throwOnError: false,
  });
  return error?.code === 'not_found';
}

export function useSubmitReport(userId: string, action: ReportAction) {
  const navigation = useNavigation();
  const duplicateSearch = useMutation({ mutationFn: findDuplicate });
  const removalCheck = useMutation({ mutationFn: fetchIsReportRemoved });

  function replaceScreen(
    routeName: 'SendingReport' | 'ReportDetail',
    reportId: string,
  ) {
    // Without a target, a screen that was opened meanwhile would be replaced.
    navigation.dispatch({
      ...StackActions.replace(routeName, { reportId }),
      target: navigation.getState()?.key,
    });
  }

  const submission = useMutation({
    mutationFn: async () => {
      await enqueueOutboxItem(action);
      replaceScreen('SendingReport', action.reportId);
      await setDraft(userId, undefined);
    },
    onError: showErrorToast,
  });

  const following = useMutation({
    mutationFn: async ({ id: reportId, title }: DuplicateCandidate) => {
      await enqueueOutboxItem({ kind: 'follow', reportId, reportTitle: title });
      replaceScreen('ReportDetail', reportId);
      await discardDraft(userId);
    },
    onError: showErrorToast,
  });

  function submitReportUnlessDuplicate() {
    // A callback given to `mutate` is dropped if the user leaves the step.
    duplicateSearch.mutate(action, {
      onSuccess: duplicate => {
        if (!duplicate) {
          submission.mutate();
        }
      },
    });
  }

  function dismissDuplicate() {
    duplicateSearch.reset();
    removalCheck.reset();
  }

  function followDuplicate(duplicate: DuplicateCandidate) {
    removalCheck.mutate(duplicate.id, {
      onSuccess: isRemoved => {
        if (isRemoved) {
          showToast('That report is no longer available.', 'info');
          dismissDuplicate();
        } else if (navigation.isFocused()) {
          following.mutate(duplicate);
        }
      },
    });
  }

  return {
    duplicate: duplicateSearch.data,
    isBusy:
      duplicateSearch.isPending || submission.isPending || following.isPending,
    isFollowPending: removalCheck.isPending,
    submitReportUnlessDuplicate,
    submitReport: () => submission.mutate(),
    followDuplicate,
    dismissDuplicate,
  };
}
