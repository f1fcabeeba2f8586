import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import {
  MAX_DESCRIPTION_CODE_POINTS,
  MAX_TITLE_CODE_POINTS,
} from '../../hooks/reports/useReportDetailsForm';
import type { ReportDetails } from '../../types/draft';
import FieldError from '../form/FieldError';
import FormTextField from '../form/FormTextField';
import SwitchRow from '../ui/SwitchRow';
import CategoryGrid from './CategoryGrid';

type Props = { control: Control<ReportDetails> };

export default function ReportDetailsFields({ control }: Props) {
  const category = useController({ control, name: 'category' });
  const anonymous = useController({ control, name: 'anonymous' });
  const categoryError = category.fieldState.error?.message;

  return (
    <View style={styles.fields}>
      <CategoryGrid
        value={category.field.value}
        onChange={category.field.onChange}
      />
      {categoryError ? <FieldError message={categoryError} /> : null}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Choked gutter near the market"
        maxCodePoints={MAX_TITLE_CODE_POINTS}
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="How long has it been like this? Name a landmark nearby."
        maxCodePoints={MAX_DESCRIPTION_CODE_POINTS}
        isOptional
        multiline
      />
      <SwitchRow
        icon="incognito"
        title="Hide my name"
        subtitle="Others will see “Community member”. The location, or your voice, can still identify you."
        value={anonymous.field.value}
        onChange={anonymous.field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
