import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ExploreView } from '../../stores/exploreStore';
import SegmentedControl, { type SegmentOption } from '../ui/SegmentedControl';

type Props = { value: ExploreView; onChange(view: ExploreView): void };

const OPTIONS: SegmentOption<ExploreView>[] = [
  { value: 'map', label: 'Map', icon: 'map-outline' },
  { value: 'list', label: 'List', icon: 'view-agenda-outline' },
];
const TEXT_OPTIONS = OPTIONS.map(({ value, label }) => ({ value, label }));
/** Below this width, the icons would push the header onto a second line. */
const MIN_WIDTH_FOR_ICONS = 360;

export default function ViewToggle({ value, onChange }: Props) {
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;

  return (
    <SegmentedControl
      label="View"
      options={hasIcons ? OPTIONS : TEXT_OPTIONS}
      value={value}
      onChange={onChange}
      style={hasIcons ? styles.regular : styles.narrow}
    />
  );
}

const styles = StyleSheet.create({
  regular: { minWidth: 150 },
  narrow: { minWidth: 112 },
});
