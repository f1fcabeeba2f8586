import { useState } from 'react';
import AuthLayout from '../../components/auth/AuthLayout';
import CodeForm from '../../components/auth/CodeForm';
import CodeRequestForm from '../../components/auth/CodeRequestForm';
import CodeSentMessage from '../../components/auth/CodeSentMessage';
import { useContactVerification } from '../../hooks/account/useProfile';
import { useStepBackHandler } from '../../hooks/useStepBackHandler';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { formatPhone } from '../../utils/phoneNumber';

const CONTACT_TYPES = {
  phone: {
    purpose: 'verifyPhone',
    noun: 'number',
    icon: 'cellphone-check',
    codeIcon: 'message-text-outline',
    addressField: 'phoneE164',
    verifiedField: 'phoneVerified',
    formatAddress: formatPhone,
  },
  email: {
    purpose: 'verifyEmail',
    noun: 'email',
    icon: 'email-check-outline',
    codeIcon: 'email-open-outline',
    addressField: 'email',
    verifiedField: 'emailVerified',
    formatAddress: (email: string) => email,
  },
} as const;

export default function VerifyContactScreen({
  route,
}: ScreenProps<'VerifyContact'>) {
  const closeScreen = useCloseScreen();
  const { contactType } = route.params;
  const { purpose, noun, formatAddress, ...contactOptions } =
    CONTACT_TYPES[contactType];
  const user = useCurrentUser();
  const currentAddress = user?.[contactOptions.addressField] ?? '';
  const isReplacing = user?.[contactOptions.verifiedField] ?? false;
  const [address, setAddress] = useState(isReplacing ? '' : currentAddress);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [isEarlierCode, setIsEarlierCode] = useState(false);
  const verification = useContactVerification(contactType);
  useStepBackHandler(isCodeSent, showAddressStep);

  function showAddressStep() {
    verification.reset();
    setIsCodeSent(false);
  }

  function showCodeStep(sentAddress: string, isEarlier: boolean) {
    setAddress(sentAddress);
    setIsEarlierCode(isEarlier);
    setIsCodeSent(true);
  }

  function submitCode(code: string) {
    verification.mutate(
      { address, code },
      {
        onSuccess: () => {
          showToast(`Your ${noun} is verified.`);
          closeScreen();
        },
      },
    );
  }

  if (!isCodeSent) {
    return (
      <AuthLayout
        icon={contactOptions.icon}
        title={`${isReplacing ? 'Change' : 'Verify'} your ${noun}`}
        message={`We will send you a 6-digit code. Your ${noun} is never shown to other people.`}
      >
        <CodeRequestForm
          purpose={purpose}
          defaultAddress={formatAddress(address)}
          hint={
            isReplacing
              ? `Once verified, it replaces ${formatAddress(currentAddress)}.`
              : undefined
          }
          onSent={showCodeStep}
        />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      onLeadingPress={showAddressStep}
      icon={contactOptions.codeIcon}
      title="Enter your code"
      message={<CodeSentMessage address={formatAddress(address)} />}
    >
      <CodeForm
        purpose={purpose}
        address={address}
        isEarlierCode={isEarlierCode}
        submitLabel="Verify"
        submission={verification}
        onSubmit={submitCode}
      />
    </AuthLayout>
  );
}
