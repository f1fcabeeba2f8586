import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import TextField from './TextField';

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof TextField>,
  'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'
> & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

export default function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: Props<Values>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
