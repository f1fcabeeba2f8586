import type { Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { fonts, MAX_FONT_SCALE, typography } from '../../config/theme';
import { useTheme } from '../../hooks/theme/useTheme';

type Props = TextInputProps & { ref?: Ref<NativeTextInput> };

/** A borderless input. Its parent draws the frame. */
export default function TextInput({ style, ...inputProps }: Props) {
  const { colors } = useTheme();

  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.text}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});
