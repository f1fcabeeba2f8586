import { useState } from 'react';
import type {
  CategoryCount,
  ReportCategory,
  StatisticsResponse,
} from '../../api/generated';
import { CATEGORY_METADATA } from '../../config/categories';
import { formatCount } from '../../utils/formatQuantity';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import MenuSheet, { type MenuAction } from '../ui/MenuSheet';

type Props = {
  statistics: StatisticsResponse;
  /** Undefined for all categories. */
  selection: CategoryCount | undefined;
  onChange(category: ReportCategory | undefined): void;
};

const ALL_CATEGORIES = {
  icon: 'filter-variant',
  label: 'All categories',
} as const;

export default function ExportCategoryRow({
  statistics,
  selection,
  onChange,
}: Props) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function buildOption(item: CategoryCount | undefined): MenuAction {
    return {
      ...(item ? CATEGORY_METADATA[item.category] : ALL_CATEGORIES),
      description: formatCount((item ?? statistics).reportCount, 'report'),
      isSelected: item === selection,
      onPress: () => onChange(item?.category),
    };
  }

  const { icon, label, description } = buildOption(selection);

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        subtitle={description}
        trailing={<Icon name="chevron-down" color="textMuted" />}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title="Which reports?"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[undefined, ...statistics.categories].map(buildOption)}
      />
    </>
  );
}
