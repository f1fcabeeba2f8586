import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';
import { parseApiError } from '../../api/errors';
import { spacing } from '../../config/theme';
import {
  emailSchema,
  INVALID_EMAIL_MESSAGE,
} from '../../hooks/auth/fieldSchemas';
import { useEmailSignIn } from '../../hooks/auth/useSignIn';
import FormTextField from '../form/FormTextField';
import TextLink from '../ui/TextLink';
import { EMAIL_FIELD_PROPS } from './fieldProps';
import SubmitButton from './SubmitButton';

type Props = { canResetPassword: boolean };

const formSchema = object({
  email: emailSchema,
  password: string().required('Enter your password.'),
});

function isEmailRejected(error: Error | null): boolean {
  return Boolean(parseApiError(error).fieldErrors?.email);
}

export default function EmailSignInForm({ canResetPassword }: Props) {
  const navigation = useNavigation();
  const signIn = useEmailSignIn();
  const { control, handleSubmit, setError, setFocus, getValues } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(values =>
    signIn.mutate(values, {
      onError: error => {
        if (isEmailRejected(error)) {
          setError(
            'email',
            { message: INVALID_EMAIL_MESSAGE },
            { shouldFocus: true },
          );
        }
      },
    }),
  );

  function openSignUp() {
    navigation.navigate('SignUp', { email: getValues('email') });
  }

  function openPasswordReset() {
    navigation.navigate('PasswordResetRequest', { email: getValues('email') });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        // A lock belongs to one account, so another can be tried at once.
        onChange={signIn.isError ? signIn.reset : undefined}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label="Sign in"
        trailingIcon="arrow-right"
        onPress={submitForm}
        error={isEmailRejected(signIn.error) ? null : signIn.error}
        isBusy={signIn.isPending}
      />
      <View style={styles.links}>
        <TextLink label="Create an account" onPress={openSignUp} />
        {canResetPassword && (
          <TextLink label="Forgot password?" onPress={openPasswordReset} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});
