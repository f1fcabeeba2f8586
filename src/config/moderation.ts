import type {
  FlagReason,
  ModerationActionKind,
  TargetType,
} from '../api/generated';
import type { IconName } from '../components/ui/Icon';
import type { Tone } from './theme';

export const FLAG_REASONS: Record<
  FlagReason,
  { label: string; description: string; icon: IconName }
> = {
  false_info: {
    label: 'False information',
    description: 'It is made up or misleading',
    icon: 'alert-decagram-outline',
  },
  offensive: {
    label: 'Offensive',
    description: 'Insults, threats or nudity',
    icon: 'emoticon-angry-outline',
  },
  personal_data: {
    label: 'Personal data',
    description: 'A face, number or address',
    icon: 'card-account-details-outline',
  },
  spam: {
    label: 'Spam',
    description: 'An advert or a scam',
    icon: 'bullhorn-outline',
  },
  other: {
    label: 'Other',
    description: 'A duplicate, for example',
    icon: 'dots-horizontal',
  },
};

export const FLAG_REASON_VALUES = Object.keys(FLAG_REASONS) as FlagReason[];

export const MODERATION_ACTIONS: Record<
  ModerationActionKind,
  { label: string; icon: IconName; tone: Tone }
> = {
  hide: { label: 'Hidden', icon: 'eye-off-outline', tone: 'danger' },
  restore: { label: 'Restored', icon: 'restore', tone: 'success' },
  dismiss: { label: 'Dismissed', icon: 'flag-off-outline', tone: 'neutral' },
  mark_duplicate: {
    label: 'Marked duplicate',
    icon: 'call-merge',
    tone: 'neutral',
  },
  resolve: { label: 'Marked resolved', icon: 'check-bold', tone: 'success' },
  suspend: {
    label: 'Author suspended',
    icon: 'account-lock-outline',
    tone: 'danger',
  },
  lift_suspension: {
    label: 'Suspension lifted',
    icon: 'account-lock-open-outline',
    tone: 'success',
  },
};

export const TARGET_NOUNS: Record<TargetType, string> = {
  report: 'report',
  update: 'comment',
};
