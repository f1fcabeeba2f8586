import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MAX_FONT_SCALE, radii, sizes, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export type SegmentOption<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
};

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
};

const GROUP_PADDING = 4;
/** With larger text, the labels need the icons' space. */
const MAX_FONT_SCALE_FOR_ICONS = 1.2;
const MAX_FONT_SCALE_FOR_THREE_LABELS = 1.5;

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>) {
  const styles = useStyles();
  const isPair = options.length === 2;
  const hasIcons = useWindowDimensions().fontScale <= MAX_FONT_SCALE_FOR_ICONS;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onInverse' : 'textSecondary';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isPair && styles.half]}
          >
            {isSelected && <View style={styles.selection} />}
            {hasIcons && option.icon && (
              <Icon name={option.icon} size={16} color={color} />
            )}
            <Text
              variant="label"
              color={color}
              align="center"
              maxFontSizeMultiplier={
                isPair ? MAX_FONT_SCALE : MAX_FONT_SCALE_FOR_THREE_LABELS
              }
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      paddingHorizontal: GROUP_PADDING,
      borderRadius: radii.control + 2,
      backgroundColor: colors.surfaceMuted,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: 6,
      paddingVertical: GROUP_PADDING,
    },
    // Three or more labels need widths in proportion to their lengths.
    half: { flexBasis: 0 },
    selection: {
      position: 'absolute',
      top: GROUP_PADDING,
      right: 0,
      bottom: GROUP_PADDING,
      left: 0,
      borderRadius: radii.control,
      backgroundColor: colors.inverse,
    },
    label: { flexShrink: 1 },
  }),
);
