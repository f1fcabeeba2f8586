import AuthLayout from '../../components/auth/AuthLayout';
import CodeForm from '../../components/auth/CodeForm';
import CodeSentMessage from '../../components/auth/CodeSentMessage';
import { usePhoneSignIn } from '../../hooks/auth/useSignIn';
import type { ScreenProps } from '../../navigation/types';
import { formatPhone } from '../../utils/phoneNumber';

export default function PhoneCodeScreen({ route }: ScreenProps<'PhoneCode'>) {
  const { phone, isEarlierCode } = route.params;
  const signIn = usePhoneSignIn();

  return (
    <AuthLayout
      icon="message-text-outline"
      title="Enter your code"
      message={<CodeSentMessage address={formatPhone(phone)} />}
    >
      <CodeForm
        purpose="signIn"
        address={phone}
        isEarlierCode={isEarlierCode}
        submitLabel="Continue"
        submission={signIn}
        onSubmit={code => signIn.mutate({ phone, code })}
      />
    </AuthLayout>
  );
}
