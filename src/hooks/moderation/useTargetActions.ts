import {
  dismissReportFlags,
  dismissUpdateFlags,
  hideReport,
  hideUpdate,
  restoreReport,
  restoreUpdate,
  suspendAuthor,
  type TargetRequest,
} from '../../api/generated';
import { TARGET_NOUNS } from '../../config/moderation';
import { useModerationAction } from './useModerationAction';

const REQUESTS = {
  report: {
    hide: hideReport,
    restore: restoreReport,
    dismiss: dismissReportFlags,
  },
  update: {
    hide: hideUpdate,
    restore: restoreUpdate,
    dismiss: dismissUpdateFlags,
  },
};

export function useTargetActions({ targetType, targetId }: TargetRequest) {
  const requests = REQUESTS[targetType];
  const path = { id: targetId };
  const noun = TARGET_NOUNS[targetType];

  return {
    hide: useModerationAction({
      request: () => requests.hide({ path }),
      successMessage: `The ${noun} is hidden.`,
      confirmation: {
        title: `Hide this ${noun}?`,
        message:
          'Only its author and moderators will see it. You can restore it from Handled.',
        confirmLabel: 'Hide',
        isDestructive: true,
      },
    }),
    restore: useModerationAction({
      request: () => requests.restore({ path }),
      successMessage: `The ${noun} is restored.`,
      confirmation: {
        title: `Restore this ${noun}?`,
        message: 'Everyone will see it as it was before.',
        confirmLabel: 'Restore',
      },
    }),
    dismiss: useModerationAction({
      request: () => requests.dismiss({ path }),
      successMessage: `Dismissed. The ${noun} stays as it is.`,
    }),
    suspend: useModerationAction({
      request: () => suspendAuthor({ body: { targetType, targetId } }),
      successMessage: 'The author is suspended.',
      confirmation: {
        title: 'Suspend the author?',
        message: `They can still read, but cannot post until a moderator lifts the suspension. This does not hide the ${noun}.`,
        confirmLabel: 'Suspend',
        isDestructive: true,
      },
    }),
  };
}
