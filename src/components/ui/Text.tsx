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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
