import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReportCategory, ReportStatus } from '../../api/generated';
import { CATEGORY_METADATA, CATEGORY_VALUES } from '../../config/categories';
import { PERIOD_OPTIONS } from '../../config/periods';
import { STATUS_METADATA } from '../../config/statuses';
import { spacing } from '../../config/theme';
import { NO_FILTERS, type ExploreFilters } from '../../stores/exploreStore';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import SectionLabel from '../ui/SectionLabel';
import SegmentedControl from '../ui/SegmentedControl';
import Sheet from '../ui/Sheet';
import TextLink from '../ui/TextLink';

type Props = {
  filters: ExploreFilters;
  onApply(filters: ExploreFilters): void;
  onClose(): void;
};

const PUBLIC_STATUSES: ReportStatus[] = [
  'open',
  'acknowledged_by_community',
  'resolved',
  'duplicate',
];
const DAYS_OPTIONS = [
  ...PERIOD_OPTIONS,
  { value: undefined, label: 'Any time' },
];

/** Edits a copy, so that choosing several filters makes one request. */
export default function FilterSheet({ filters, onApply, onClose }: Props) {
  const [draft, setDraft] = useState(filters);

  function toggleCategory(category: ReportCategory) {
    setDraft({
      ...draft,
      category: draft.category.includes(category)
        ? draft.category.filter(value => value !== category)
        : [...draft.category, category],
    });
  }

  function applyDraft() {
    onApply(draft);
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Filters"
      footer={<Button label="Show reports" onPress={applyDraft} />}
      trailing={
        <TextLink label="Clear all" onPress={() => setDraft(NO_FILTERS)} />
      }
    >
      <SectionLabel>Category</SectionLabel>
      <View style={styles.chips}>
        {CATEGORY_VALUES.map(category => (
          <Chip
            key={category}
            role="checkbox"
            {...CATEGORY_METADATA[category]}
            isSelected={draft.category.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </View>
      <SectionLabel>Status</SectionLabel>
      <View role="radiogroup" aria-label="Status" style={styles.chips}>
        <Chip
          role="radio"
          label="Any"
          isSelected={draft.status.length === 0}
          onPress={() => setDraft({ ...draft, status: [] })}
        />
        {PUBLIC_STATUSES.map(status => (
          <Chip
            key={status}
            role="radio"
            label={STATUS_METADATA[status].label}
            isSelected={draft.status.includes(status)}
            onPress={() => setDraft({ ...draft, status: [status] })}
          />
        ))}
      </View>
      <SectionLabel>Reported in the last</SectionLabel>
      <SegmentedControl
        label="Reported in the last"
        options={DAYS_OPTIONS}
        value={draft.days}
        onChange={days => setDraft({ ...draft, days })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -6,
  },
});
