import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import { CODE_DIGIT_COUNT } from '../../hooks/auth/useCodeEntry';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import FieldError from '../form/FieldError';
import TextInput from '../form/TextInput';
import Text from '../ui/Text';

type Props = {
  value: string;
  onChangeText(text: string): void;
  isDisabled: boolean;
  error?: string;
};

const LABEL = `${CODE_DIGIT_COUNT}-digit code`;

/** One input lies under the cells, so that autofill and paste work. */
export default function CodeField({
  value,
  onChangeText,
  isDisabled,
  error,
}: Props) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_DIGIT_COUNT - 1);

  return (
    <View style={styles.field}>
      <Text variant="bodyStrong">{LABEL}</Text>
      <View>
        <TextInput
          aria-label={LABEL}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          editable={!isDisabled}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.input}
        />
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_DIGIT_COUNT }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === activeIndex && styles.active,
                Boolean(error) && styles.invalid,
                isDisabled && styles.disabled,
              ]}
            >
              <Text variant="heading">{value[index]}</Text>
            </View>
          ))}
        </View>
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    field: { gap: 6 },
    cells: {
      flexDirection: 'row',
      gap: spacing.sm,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    cell: {
      flex: 1,
      minHeight: sizes.button,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: radii.control,
    },
    active: { borderWidth: 2, borderColor: colors.text },
    invalid: { borderColor: colors.danger },
    disabled: {
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceMuted,
    },
    // With the smallest text, a tap anywhere puts the cursor after the digits.
    input: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      fontSize: 1,
    },
  }),
);
