import { useState } from 'react';
import type { ReportSort } from '../../api/generated';
import { useExploreParams } from '../../hooks/explore/useExploreParams';
import { useLocateOnRequest } from '../../hooks/explore/useLocateOnRequest';
import { setSort } from '../../stores/exploreStore';
import Chip from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import MenuSheet from '../ui/MenuSheet';

const SORTS: Record<ReportSort, { label: string; icon: IconName }> = {
  newest: { label: 'Newest', icon: 'clock-outline' },
  nearest: { label: 'Nearest', icon: 'near-me' },
  most_confirmed: { label: 'Most confirmed', icon: 'hand-back-right-outline' },
};
const SORT_VALUES = Object.keys(SORTS) as ReportSort[];

export default function SortChip() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { params, origin } = useExploreParams();
  const { isLocating, locateDevice, stopLocating } = useLocateOnRequest(() =>
    setSort('nearest'),
  );
  const label = isLocating ? 'Finding you…' : SORTS[params.sort].label;

  function selectSort(sort: ReportSort) {
    if (sort === 'nearest' && !origin) {
      locateDevice();
    } else {
      stopLocating();
      setSort(sort);
    }
  }

  return (
    <>
      <Chip
        icon="swap-vertical"
        label={label}
        aria-label={`Sort: ${label}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <MenuSheet
        title="Sort by"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={SORT_VALUES.map(sort => ({
          ...SORTS[sort],
          isSelected: sort === params.sort,
          onPress: () => selectSort(sort),
        }))}
      />
    </>
  );
}
