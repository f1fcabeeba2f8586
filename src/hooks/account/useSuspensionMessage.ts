import { getFailureMessage } from '../../api/errorMessages';
import { useServerConfig } from '../config/useServerConfig';

export function useSuspensionMessage(): string {
  const operatorEmail = useServerConfig().data?.operatorEmail;
  return [
    getFailureMessage('account_suspended'),
    'You can still read reports, and download or delete your data.',
    operatorEmail && `If this is a mistake, write to ${operatorEmail}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
