import AuthLayout from '../../components/auth/AuthLayout';
import CodeForm from '../../components/auth/CodeForm';
import CodeSentMessage from '../../components/auth/CodeSentMessage';
import { shouldChooseName, usePhoneSignIn } from '../../hooks/auth/useSignIn';
import type { ScreenProps } from '../../navigation/types';
import { formatPhone } from '../../utils/phoneNumber';

export default function PhoneCodeScreen({
  navigation,
  route,
}: ScreenProps<'PhoneCode'>) {
  const { phone } = route.params;
  const signIn = usePhoneSignIn();

  function submitCode(code: string) {
    signIn.mutate(
      { phone, code },
      {
        onSuccess: ({ data }) => {
          if (shouldChooseName(data)) {
            navigation.replace('ChooseName');
          }
        },
      },
    );
  }

  return (
    <AuthLayout
      icon="message-text-outline"
      title="Enter your code"
      message={<CodeSentMessage address={formatPhone(phone)} />}
    >
      <CodeForm
        purpose="signIn"
        address={phone}
        submitLabel="Continue"
        submission={signIn}
        onSubmit={submitCode}
      />
    </AuthLayout>
  );
}
