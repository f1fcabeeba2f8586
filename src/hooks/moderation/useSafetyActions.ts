import { useNavigation } from '@react-navigation/native';
import type {
  ReportDetail,
  TargetRequest,
  TimelineEntry,
} from '../../api/generated';
import type { MenuAction } from '../../components/ui/MenuSheet';
import { MODERATION_ACTIONS, TARGET_NOUNS } from '../../config/moderation';
import { requireSignIn } from '../../navigation/signInFlow';
import { useCurrentUser } from '../../stores/sessionStore';
import { getAllowedDecisions } from '../../utils/moderation';
import { hasUserContent } from '../../utils/reportRules';
import { useBlockAction } from '../blocks/useBlockAction';
import { useTargetActions } from './useTargetActions';

/** The report itself, or one `entry` of its timeline. */
type SafetyTarget = { report: ReportDetail; entry?: TimelineEntry };

/** The flag, block and moderator entries of a report's or a comment's menu. */
export function useSafetyActions({
  report,
  entry,
}: SafetyTarget): MenuAction[] {
  const navigation = useNavigation();
  const isModerator = useCurrentUser()?.isModerator ?? false;
  const { id, authorName, isAuthor } = entry ?? report;
  const target: TargetRequest = {
    targetType: entry ? 'update' : 'report',
    targetId: id,
  };
  const isByReporter = entry?.isByReporter ?? true;
  const { hide, restore, suspend } = useTargetActions(target);
  const blockAction = useBlockAction({
    target,
    authorName: isByReporter && report.anonymous ? null : authorName,
    hidesOpenReport: isByReporter,
  });

  if (entry && !hasUserContent(entry)) {
    return [];
  }
  const noun = TARGET_NOUNS[target.targetType];
  const isHidden = entry?.hidden ?? report.status === 'hidden';
  const isPublic = !isHidden && report.status !== 'hidden';
  const hasOtherAuthor = authorName !== null && !isAuthor;
  const allowed = getAllowedDecisions(target.targetType, report, isHidden);

  const residentActions: (MenuAction | false)[] = [
    !isAuthor && {
      label: `Flag ${noun}`,
      description: 'Ask the moderators to look at it',
      icon: 'flag-outline',
      onPress: () =>
        requireSignIn(() =>
          navigation.navigate('Flag', {
            reportId: report.id,
            updateId: entry?.id,
          }),
        ),
    },
    hasOtherAuthor && blockAction,
  ];
  const moderatorActions: (MenuAction | false)[] = [
    allowed.canRestore && {
      label: `Restore ${noun}`,
      icon: MODERATION_ACTIONS.restore.icon,
      onPress: restore.onPress,
    },
    allowed.canMarkDuplicate && {
      label: 'Mark duplicate of…',
      icon: MODERATION_ACTIONS.mark_duplicate.icon,
      onPress: () =>
        navigation.navigate('MarkDuplicate', { reportId: report.id }),
    },
    allowed.canHide && {
      label: `Hide ${noun}`,
      icon: MODERATION_ACTIONS.hide.icon,
      isDestructive: true,
      onPress: hide.onPress,
    },
    hasOtherAuthor && {
      label: 'Suspend author',
      icon: MODERATION_ACTIONS.suspend.icon,
      isDestructive: true,
      onPress: suspend.onPress,
    },
  ];

  return [
    ...(isPublic ? residentActions : []),
    ...(isModerator ? moderatorActions : []),
  ].filter(action => action !== false);
}
