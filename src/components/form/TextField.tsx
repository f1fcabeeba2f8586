import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { countCodePoints } from '../../utils/countCodePoints';
import { formatNumber } from '../../utils/formatQuantity';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';
import FieldError from './FieldError';
import TextInput from './TextInput';

type Props = Omit<ComponentProps<typeof TextInput>, 'style'> & {
  label: string;
  value: string;
  isOptional?: boolean;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  maxCodePoints?: number;
  prefix?: string;
  isPassword?: boolean;
  hint?: string;
  error?: string;
};

export default function TextField({
  label,
  isOptional = false,
  maxCodePoints,
  prefix,
  isPassword = false,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const codePointCount = countCodePoints(inputProps.value);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
          {isOptional && (
            <Text variant="caption" color="textMuted">
              {' optional'}
            </Text>
          )}
        </Text>
        {maxCodePoints !== undefined && (
          <Text
            variant="caption"
            color={codePointCount > maxCodePoints ? 'danger' : 'textMuted'}
          >
            {formatNumber(codePointCount)} / {formatNumber(maxCodePoints)}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.box,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {prefix ? (
          <Text variant="cardTitle" color="textSecondary" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    field: { gap: 6 },
    labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    label: { flex: 1 },
    // The padding offsets the thicker focus border, so the text does not move.
    box: {
      minHeight: sizes.input,
      flexDirection: 'row',
      alignItems: 'center',
      padding: 1,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    readOnly: {
      borderColor: colors.border,
      backgroundColor: colors.surfaceMuted,
    },
    focused: { padding: 0, borderWidth: 2, borderColor: colors.text },
    invalid: { borderColor: colors.danger },
    prefix: {
      paddingHorizontal: spacing.md,
      borderRightWidth: 1,
      borderRightColor: colors.border,
    },
    input: { padding: spacing.md },
    multiline: { minHeight: 100, maxHeight: 180, textAlignVertical: 'top' },
  }),
);
