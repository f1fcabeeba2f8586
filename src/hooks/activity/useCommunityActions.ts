import { useNavigation } from '@react-navigation/native';
import type { ReportDetail } from '../../api/generated';
import type { MenuAction } from '../../components/ui/MenuSheet';
import { requireSignIn } from '../../navigation/signInFlow';
import { offerAlertChannels } from '../../services/alertOffer';
import { enqueueOutboxItem } from '../../services/outbox/outbox';
import { getServices } from '../../services/registry';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { buildShareText } from '../../utils/buildShareText';

/** The actions that anyone has on a report. A guest signs in first. */
export function useCommunityActions(report: ReportDetail) {
  const navigation = useNavigation();
  const { sharing } = getServices();
  const reportId = report.id;

  function queueReaction(
    kind: 'confirm' | 'follow' | 'unfollow',
    onQueued?: () => void,
  ) {
    requireSignIn(() =>
      enqueueOutboxItem({ kind, reportId, reportTitle: report.title }).then(
        onQueued,
        showErrorToast,
      ),
    );
  }

  return {
    confirm: {
      label: 'Still an issue',
      icon: 'hand-back-right',
      onPress: () => queueReaction('confirm'),
    },
    toggleFollow: report.isFollowing
      ? {
          label: 'Following',
          description: 'Tap to unfollow',
          icon: 'bell-check',
          onPress: () => queueReaction('unfollow'),
        }
      : {
          label: 'Follow',
          icon: 'bell-plus-outline',
          onPress: () => queueReaction('follow', offerAlertChannels),
        },
    comment: {
      label: 'Add a comment',
      icon: 'comment-plus-outline',
      onPress: () =>
        requireSignIn(() => navigation.navigate('AddUpdate', { reportId })),
    },
    share: {
      label: 'Share',
      icon: 'share-variant-outline',
      onPress: () =>
        sharing.shareText(buildShareText(report)).catch(showErrorToast),
    },
    copy: {
      label: 'Copy text and link',
      icon: 'content-copy',
      onPress: () =>
        sharing
          .copyText(buildShareText(report))
          .then(() => showToast('Copied.'), showErrorToast),
    },
  } satisfies Record<string, MenuAction>;
}
