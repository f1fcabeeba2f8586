import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../config/theme';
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
const FRAME_WIDTH = { withIcons: 101, textOnly: 63 };
/** Both labels at the default text size. */
const LABELS_WIDTH = 52;

export default function ViewToggle({ value, onChange }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width >= MIN_WIDTH_FOR_ICONS;
  // Without an explicit width, Yoga lets the growing segments take the whole row.
  const controlWidth =
    (hasIcons ? FRAME_WIDTH.withIcons : FRAME_WIDTH.textOnly) +
    LABELS_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <SegmentedControl
      label="View"
      options={hasIcons ? OPTIONS : TEXT_OPTIONS}
      value={value}
      onChange={onChange}
      style={{ width: controlWidth }}
    />
  );
}
