import type {
  AlertPreferencesResponse,
  ChannelAvailability,
} from '../api/generated';
import {
  CONTACT_CHANNEL_VALUES,
  type ContactChannel,
} from '../config/alertChannels';
import { formatList } from './formatList';

type AlertChannel = ContactChannel | 'push';

/** As written inside a sentence. */
const CHANNEL_NAMES: Record<AlertChannel, string> = {
  push: 'push',
  whatsapp: 'WhatsApp',
  sms: 'SMS',
  email: 'email',
};

/** The channels that are turned on and that the server can send on. */
export function listActiveChannels(
  preferences: AlertPreferencesResponse,
  availability: ChannelAvailability,
): AlertChannel[] {
  const channels = CONTACT_CHANNEL_VALUES.filter(
    channel => preferences[channel] && availability[channel],
  );
  return preferences.push ? ['push', ...channels] : channels;
}

/** "push, WhatsApp and email". */
export function formatChannels(
  channels: AlertChannel[],
  conjunction: 'and' | 'or',
): string {
  const names = channels.map(channel => CHANNEL_NAMES[channel]);
  return formatList(names, conjunction);
}
