import type { TargetRequest } from '../../api/generated';
import type { MenuAction } from '../../components/ui/MenuSheet';
import { requireSignIn } from '../../navigation/signInFlow';
import { requestConfirmation } from '../../stores/dialogStore';
import { useCloseScreen } from '../useCloseScreen';
import { useBlockAuthor } from './useBlocks';

type Options = {
  target: TargetRequest;
  /** Null for anonymous content, whose block covers its report only. */
  authorName: string | null;
  /** True if the block hides the current screen's report, which then closes. */
  hidesOpenReport: boolean;
};

export function useBlockAction({
  target,
  authorName,
  hidesOpenReport,
}: Options): MenuAction {
  const closeScreen = useCloseScreen();
  const blockAuthor = useBlockAuthor(() => {
    if (hidesOpenReport) {
      closeScreen();
    }
  });
  const label = `Block ${authorName ?? 'this report'}`;

  async function confirmBlock() {
    const isConfirmed = await requestConfirmation({
      title: `${label}?`,
      message: authorName
        ? 'You will no longer see reports or comments under their name. They will not be told.'
        : 'You will no longer see it. Its author is anonymous, so their other posts are not blocked.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) {
      blockAuthor.mutate(target);
    }
  }

  return {
    label,
    description: authorName ? 'Stop seeing their posts' : 'Stop seeing it',
    icon: 'account-cancel-outline',
    onPress: () => requireSignIn(confirmBlock),
  };
}
