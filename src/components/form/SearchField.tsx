import type { ComponentProps } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { useTheme } from '../../hooks/theme/useTheme';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import TextInput from './TextInput';

type Props = Omit<ComponentProps<typeof TextInput>, 'style'> & {
  /** Also the field's name for screen readers. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
};

export default function SearchField({ style, ...inputProps }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    field: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    input: { padding: spacing.sm },
  }),
);
