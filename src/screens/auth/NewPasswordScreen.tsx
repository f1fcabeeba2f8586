import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import AuthLayout from '../../components/auth/AuthLayout';
import CodeForm from '../../components/auth/CodeForm';
import { NEW_PASSWORD_FIELD_PROPS } from '../../components/auth/fieldProps';
import FormTextField from '../../components/form/FormTextField';
import Notice from '../../components/ui/Notice';
import Text from '../../components/ui/Text';
import { newPasswordSchema } from '../../hooks/auth/fieldSchemas';
import { usePasswordReset } from '../../hooks/auth/useSignIn';
import type { ScreenProps } from '../../navigation/types';

const formSchema = object({ password: newPasswordSchema });

export default function NewPasswordScreen({
  route,
}: ScreenProps<'NewPassword'>) {
  const { email, isEarlierCode } = route.params;
  const passwordReset = usePasswordReset();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { password: '' },
  });

  function submitForm(code: string) {
    handleSubmit(({ password }) =>
      passwordReset.mutate({ email, code, password }),
    )();
  }

  return (
    <AuthLayout
      icon="email-open-outline"
      title="Check your email"
      message={
        <>
          If <Text variant="bodyStrong">{email}</Text> has an account, we sent
          it a code.
        </>
      }
      footer={
        <Notice message="No email? Look in spam. If your account has a mobile number, sign in with that instead." />
      }
    >
      <CodeForm
        purpose="resetPassword"
        address={email}
        isEarlierCode={isEarlierCode}
        submitLabel="Save and sign in"
        submission={passwordReset}
        onSubmit={submitForm}
        onComplete={() => setFocus('password')}
      >
        <FormTextField
          control={control}
          name="password"
          label="New password"
          {...NEW_PASSWORD_FIELD_PROPS}
        />
      </CodeForm>
    </AuthLayout>
  );
}
