import { getFailureMessage } from '../../api/errorMessages';
import { useServerConfig } from '../../hooks/config/useServerConfig';
import Notice from '../ui/Notice';

export default function SuspensionNotice() {
  const operatorEmail = useServerConfig().data?.operatorEmail;
  const sentences = [
    getFailureMessage('account_suspended'),
    'You can still read reports, and download or delete your data.',
    operatorEmail && `If this is a mistake, write to ${operatorEmail}.`,
  ];

  return (
    <Notice
      tone="warning"
      icon="account-lock-outline"
      title="Account suspended"
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
