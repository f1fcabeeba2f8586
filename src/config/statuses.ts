import type { ReportStatus } from '../api/generated';
import type { IconName } from '../components/ui/Icon';
import type { Tone } from './theme';

type StatusMetadata = {
  label: string;
  /** For cards, where `label` does not fit. */
  shortLabel: string;
  icon: IconName;
  tone: Tone;
};

export const STATUS_METADATA: Record<ReportStatus, StatusMetadata> = {
  open: {
    label: 'Open',
    shortLabel: 'Open',
    icon: 'record-circle-outline',
    tone: 'info',
  },
  acknowledged_by_community: {
    label: 'Acknowledged by community',
    shortLabel: 'Acknowledged',
    icon: 'account-group',
    tone: 'warning',
  },
  resolved: {
    label: 'Resolved',
    shortLabel: 'Resolved',
    icon: 'check-bold',
    tone: 'success',
  },
  hidden: {
    label: 'Hidden',
    shortLabel: 'Hidden',
    icon: 'eye-off-outline',
    tone: 'danger',
  },
  duplicate: {
    label: 'Duplicate',
    shortLabel: 'Duplicate',
    icon: 'content-copy',
    tone: 'neutral',
  },
};
