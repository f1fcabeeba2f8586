import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ContactKind } from '../../api/generated';
import AuthLayout from '../../components/auth/AuthLayout';
import CodeRequestForm from '../../components/auth/CodeRequestForm';
import EmailSignInForm from '../../components/auth/EmailSignInForm';
import LegalLinks from '../../components/auth/LegalLinks';
import Notice from '../../components/ui/Notice';
import SegmentedControl, {
  type SegmentOption,
} from '../../components/ui/SegmentedControl';
import TextLink from '../../components/ui/TextLink';
import { spacing } from '../../config/theme';
import { useCodeChannels } from '../../hooks/config/useServerConfig';
import type { ScreenProps } from '../../navigation/types';

const METHODS: SegmentOption<ContactKind>[] = [
  { value: 'phone', label: 'Phone', icon: 'cellphone' },
  { value: 'email', label: 'Email', icon: 'email-outline' },
];

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [method, setMethod] = useState<ContactKind>('phone');
  const { canSendSms, canSendEmail } = useCodeChannels();
  const isPhoneShown = canSendSms && method === 'phone';

  return (
    <AuthLayout
      leading="close"
      title="Sign in to report"
      message="Your number and email are never shown to other people."
      footer={
        <>
          {isPhoneShown && <LegalLinks />}
          <Notice message="Dawuro is independent. It is not linked to any government body and cannot promise that anyone will act." />
        </>
      }
    >
      {canSendSms && (
        <SegmentedControl
          label="Sign in with"
          options={METHODS}
          value={method}
          onChange={setMethod}
        />
      )}
      {isPhoneShown ? (
        <CodeRequestForm
          purpose="signIn"
          hint="We will text you a 6-digit code. New here? The same code creates your account."
          onSent={(phone, isEarlierCode) =>
            navigation.navigate('PhoneCode', { phone, isEarlierCode })
          }
        />
      ) : (
        <EmailSignInForm canResetPassword={canSendEmail} />
      )}
      <TextLink
        label="Keep browsing as a guest"
        onPress={navigation.goBack}
        style={styles.guestLink}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  guestLink: { marginVertical: -spacing.sm },
});
