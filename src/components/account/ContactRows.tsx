import { useNavigation } from '@react-navigation/native';
import type { ContactKind, UserResponse } from '../../api/generated';
import { CHANNEL_UNAVAILABLE_TEXT } from '../../config/alertChannels';
import { useCodeChannels } from '../../hooks/config/useServerConfig';
import { formatPhone } from '../../utils/phoneNumber';
import ListRow from '../ui/ListRow';
import RowSection from './RowSection';

type Props = { user: UserResponse };

function describeEmail(
  { email, emailVerified }: UserResponse,
  canAdd: boolean,
): string {
  if (!email) {
    return canAdd ? 'Add one for email alerts' : CHANNEL_UNAVAILABLE_TEXT;
  }
  return `${email} · ${emailVerified ? 'verified' : 'not\u00a0verified'}`;
}

function describePhone({ phoneE164 }: UserResponse, canAdd: boolean): string {
  if (!phoneE164) {
    return canAdd ? 'Add one to sign in with a code' : CHANNEL_UNAVAILABLE_TEXT;
  }
  return `${formatPhone(phoneE164)} · verified`;
}

export default function ContactRows({ user }: Props) {
  const navigation = useNavigation();
  const { canSendSms, canSendEmail } = useCodeChannels();

  function openVerification(contactType: ContactKind) {
    navigation.navigate('VerifyContact', { contactType });
  }

  return (
    <RowSection label="Sign-in and contact">
      <ListRow
        icon="cellphone"
        title="Mobile number"
        subtitle={describePhone(user, canSendSms)}
        onPress={canSendSms ? () => openVerification('phone') : undefined}
      />
      <ListRow
        icon="email-outline"
        title="Email"
        subtitle={describeEmail(user, canSendEmail)}
        onPress={canSendEmail ? () => openVerification('email') : undefined}
      />
    </RowSection>
  );
}
