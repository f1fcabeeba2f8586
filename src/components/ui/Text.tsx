import { Text as NativeText, type TextProps } from 'react-native';
import {
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from '../../config/theme';
import { useTheme } from '../../hooks/theme/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

/** Headings stop growing here, where a long word still fits a 320-point screen. */
const MAX_FONT_SIZE = 40;

export default function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_FONT_SIZE / typography[variant].fontSize,
      )}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
