import AuthLayout from '../../components/auth/AuthLayout';
import CodeRequestForm from '../../components/auth/CodeRequestForm';
import type { ScreenProps } from '../../navigation/types';

export default function PasswordResetRequestScreen({
  navigation,
  route,
}: ScreenProps<'PasswordResetRequest'>) {
  return (
    <AuthLayout
      icon="lock-reset"
      title="Reset your password"
      message="We will email you a 6-digit code, so that you can choose a new one."
    >
      <CodeRequestForm
        purpose="resetPassword"
        defaultAddress={route.params?.email}
        onSent={(email, isEarlierCode) =>
          navigation.navigate('NewPassword', { email, isEarlierCode })
        }
      />
    </AuthLayout>
  );
}
