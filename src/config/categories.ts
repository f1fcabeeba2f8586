import type { ReportCategory } from '../api/generated';
import type { IconName } from '../components/ui/Icon';

export const CATEGORY_METADATA: Record<
  ReportCategory,
  { label: string; icon: IconName }
> = {
  road: { label: 'Road', icon: 'road-variant' },
  flooding: { label: 'Flooding', icon: 'home-flood' },
  drainage: { label: 'Drainage', icon: 'waves' },
  waste_dumping: { label: 'Waste dumping', icon: 'trash-can-outline' },
  streetlight: { label: 'Streetlight', icon: 'lightbulb-on-outline' },
  sanitation: { label: 'Sanitation', icon: 'toilet' },
  water: { label: 'Water', icon: 'water-pump' },
  other: { label: 'Other', icon: 'dots-horizontal' },
};

/** Every category, in display order. */
export const CATEGORY_VALUES = Object.keys(
  CATEGORY_METADATA,
) as ReportCategory[];
