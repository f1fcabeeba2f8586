import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { displayNameSchema } from '../auth/fieldSchemas';
import { useProfileUpdate } from './useProfile';

const formSchema = object({ displayName: displayNameSchema });

export function useDisplayNameForm(defaultName: string, onSaved: () => void) {
  const update = useProfileUpdate();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { displayName: defaultName },
  });

  return {
    control,
    // After a failed save, the server may hold either name.
    hasChanges: formState.isDirty || update.isError,
    update,
    saveName: handleSubmit(values =>
      update.mutate(values, { onSuccess: onSaved }),
    ),
  };
}
