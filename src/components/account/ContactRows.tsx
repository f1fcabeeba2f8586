import { useNavigation } from '@react-navigation/native';
import type { ContactKind, UserResponse } from '../../api/generated';
import { formatPhone } from '../../utils/phoneNumber';
import ListRow from '../ui/ListRow';
import RowSection from './RowSection';

type Props = { user: UserResponse };

function describeEmail({ email, emailVerified }: UserResponse): string {
  if (!email) {
    return 'Add one for email alerts';
  }
  return `${email} · ${emailVerified ? 'verified' : 'not verified'}`;
}

function describePhone({ phoneE164 }: UserResponse): string {
  return phoneE164
    ? `${formatPhone(phoneE164)} · verified`
    : 'Add one to sign in with a code';
}

export default function ContactRows({ user }: Props) {
  const navigation = useNavigation();

  function openVerification(contactType: ContactKind) {
    navigation.navigate('VerifyContact', { contactType });
  }

  return (
    <RowSection label="Sign-in and contact">
      <ListRow
        icon="cellphone"
        title="Mobile number"
        subtitle={describePhone(user)}
        onPress={() => openVerification('phone')}
      />
      <ListRow
        icon="email-outline"
        title="Email"
        subtitle={describeEmail(user)}
        onPress={() => openVerification('email')}
      />
    </RowSection>
  );
}
