import { queryClient } from '../api/queryClient';
import {
  CONTACT_CHANNEL_VALUES,
  type ContactChannel,
} from '../config/alertChannels';
import { alertPreferencesQuery } from '../hooks/alerts/useAlertPreferences';
import { serverConfigQuery } from '../hooks/config/useServerConfig';
import { rootNavigation } from '../navigation/rootNavigation';
import { hasSeenAlertOffer, recordAlertOffer } from '../stores/alertOfferStore';
import { requestConfirmation, useDialogStore } from '../stores/dialogStore';
import { getCurrentUser } from '../stores/sessionStore';
import { formatChannels } from '../utils/alertChannels';

// A request that waited for a connection would open the dialog at a random time.
const FAIL_FAST = { networkMode: 'always', retry: false } as const;

async function fetchChannelsToOffer(): Promise<ContactChannel[]> {
  const [preferences, { alertChannels }] = await Promise.all([
    queryClient.query({ ...alertPreferencesQuery, ...FAIL_FAST }),
    queryClient.query({ ...serverConfigQuery, ...FAIL_FAST }),
  ]);
  const channels = CONTACT_CHANNEL_VALUES.filter(
    channel => alertChannels[channel],
  );
  return channels.some(channel => preferences[channel]) ? [] : channels;
}

/**
 * Offers the channels that reach a closed app, once for each account on this
 * phone. If it cannot be shown now, it waits for the next report or follow.
 */
export async function offerAlertChannels(): Promise<void> {
  const userId = getCurrentUser()?.id;
  if (!userId || hasSeenAlertOffer(userId)) {
    return;
  }
  const channels = await fetchChannelsToOffer().catch(() => []);
  const isDialogOpen = useDialogStore.getState().request !== null;
  if (channels.length === 0 || isDialogOpen) {
    return;
  }

  recordAlertOffer(userId);
  const isAccepted = await requestConfirmation({
    icon: 'bell-ring-outline',
    title: 'Hear when something changes',
    message: `Push alerts only reach you while Dawuro is open. We can also tell you by ${formatChannels(
      channels,
      'or',
    )}.`,
    confirmLabel: 'Choose alerts',
    cancelLabel: 'Not now',
  });
  if (isAccepted) {
    rootNavigation.navigate('AlertSettings');
  }
}
