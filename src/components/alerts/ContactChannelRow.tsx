import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import {
  CHANNEL_UNAVAILABLE_TEXT,
  CONTACT_CHANNELS,
  type ContactChannel,
} from '../../config/alertChannels';
import { useUpdateAlertPreferences } from '../../hooks/alerts/useUpdateAlertPreferences';
import SwitchRow from '../ui/SwitchRow';

type Props = {
  channel: ContactChannel;
  verifiedContact: string | null;
  isOn: boolean;
  isAvailable: boolean;
};

const VERIFICATION_PROMPTS = {
  phone: 'Verify your number to turn this on',
  email: 'Verify your email to turn this on',
};

export default function ContactChannelRow({
  channel,
  verifiedContact,
  isOn,
  isAvailable,
}: Props) {
  const navigation = useNavigation();
  const { mutate: updatePreferences } = useUpdateAlertPreferences();
  const isAwaitingVerificationRef = useRef(false);
  const { label, icon, contactType } = CONTACT_CHANNELS[channel];
  const isVerified = verifiedContact !== null;

  useFocusEffect(
    useCallback(() => {
      if (isAwaitingVerificationRef.current && isVerified) {
        updatePreferences({ [channel]: true });
      }
      isAwaitingVerificationRef.current = false;
    }, [channel, isVerified, updatePreferences]),
  );

  function handleChange(value: boolean) {
    if (isVerified) {
      updatePreferences({ [channel]: value });
    } else {
      isAwaitingVerificationRef.current = true;
      navigation.navigate('VerifyContact', { contactType });
    }
  }

  // The zero-width space lets a long email address wrap before its domain.
  const contactStatus = isVerified
    ? `${verifiedContact.replace('@', '\u200b@')} · verified`
    : VERIFICATION_PROMPTS[contactType];

  return (
    <SwitchRow
      icon={icon}
      title={label}
      subtitle={isAvailable ? contactStatus : CHANNEL_UNAVAILABLE_TEXT}
      value={isOn && isVerified && isAvailable}
      onChange={handleChange}
      isDisabled={!isAvailable}
    />
  );
}
