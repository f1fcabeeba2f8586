import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { getFailureMessage } from '../../api/errorMessages';
import { parseApiError } from '../../api/errors';
import AuthLayout from '../../components/auth/AuthLayout';
import {
  DISPLAY_NAME_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from '../../components/auth/fieldProps';
import LegalLinks from '../../components/auth/LegalLinks';
import SubmitButton from '../../components/auth/SubmitButton';
import FormTextField from '../../components/form/FormTextField';
import {
  displayNameSchema,
  emailSchema,
  INVALID_EMAIL_MESSAGE,
  newPasswordSchema,
} from '../../hooks/auth/fieldSchemas';
import { useSignUp } from '../../hooks/auth/useSignIn';
import type { ScreenProps } from '../../navigation/types';

const formSchema = object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

function getEmailErrorMessage(error: Error | null): string | undefined {
  const { code, fieldErrors } = parseApiError(error);
  if (code === 'email_taken') {
    return `${getFailureMessage(code)} If it is yours, go back and sign in.`;
  }
  return fieldErrors?.email ? INVALID_EMAIL_MESSAGE : undefined;
}

export default function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const signUp = useSignUp();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: {
      displayName: '',
      email: route.params?.email ?? '',
      password: '',
    },
  });
  const formError = getEmailErrorMessage(signUp.error) ? null : signUp.error;

  const submitForm = handleSubmit(values =>
    signUp.mutate(values, {
      onError: error => {
        const message = getEmailErrorMessage(error);
        if (message) {
          setError('email', { message }, { shouldFocus: true });
        }
      },
    }),
  );

  return (
    <AuthLayout
      title="Create an account"
      message="Your email is never shown to other people."
      shouldScrollToEnd={formError !== null}
    >
      <FormTextField
        control={control}
        name="displayName"
        {...DISPLAY_NAME_FIELD_PROPS}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        {...NEW_PASSWORD_FIELD_PROPS}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label="Create account"
        trailingIcon="arrow-right"
        onPress={submitForm}
        error={formError}
        isBusy={signUp.isPending}
      />
      <LegalLinks />
    </AuthLayout>
  );
}
