import type { ChannelAvailability, ContactKind } from '../api/generated';
import type { IconName } from '../components/ui/Icon';

/** A channel that needs a verified contact, and reaches a closed app. */
export type ContactChannel = keyof ChannelAvailability;

type ChannelDetails = {
  label: string;
  icon: IconName;
  contactType: ContactKind;
};

export const CONTACT_CHANNELS: Record<ContactChannel, ChannelDetails> = {
  whatsapp: { label: 'WhatsApp', icon: 'whatsapp', contactType: 'phone' },
  sms: { label: 'SMS', icon: 'message-text-outline', contactType: 'phone' },
  email: { label: 'Email', icon: 'email-outline', contactType: 'email' },
};

export const CONTACT_CHANNEL_VALUES: ContactChannel[] = [
  'whatsapp',
  'sms',
  'email',
];

export const CHANNEL_UNAVAILABLE_TEXT = 'Not available at the moment';
