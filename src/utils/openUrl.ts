import { Linking } from 'react-native';
import { showToast } from '../stores/toastStore';

/** Opens `url` in another app, such as the browser or the dialler. */
export function openUrl(
  url: string,
  failureMessage = 'This phone has no app that can open the link.',
): void {
  Linking.openURL(url).catch(() => showToast(failureMessage, 'error'));
}
