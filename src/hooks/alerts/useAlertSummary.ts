import { useCurrentUser } from '../../stores/sessionStore';
import { formatChannels, listActiveChannels } from '../../utils/alertChannels';
import { useServerConfig } from '../config/useServerConfig';
import { useAlertPreferences } from './useAlertPreferences';

/** "Push and WhatsApp · within 5 km", or undefined until it has loaded. */
export function useAlertSummary(): string | undefined {
  const user = useCurrentUser();
  const { preferences } = useAlertPreferences();
  const { data: config } = useServerConfig();

  if (!preferences || !config) {
    return undefined;
  }
  const channels = listActiveChannels(preferences, config.alertChannels);
  if (channels.length === 0) {
    return 'Off';
  }
  const names = formatChannels(channels, 'and');
  const summary = names.charAt(0).toUpperCase() + names.slice(1);
  return preferences.nearbyRadiusKm > 0 && user?.homeArea
    ? `${summary} · within ${preferences.nearbyRadiusKm}\u00a0km`
    : summary;
}
