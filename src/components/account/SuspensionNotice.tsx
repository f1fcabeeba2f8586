import { useSuspensionMessage } from '../../hooks/account/useSuspensionMessage';
import Notice from '../ui/Notice';

export default function SuspensionNotice() {
  const message = useSuspensionMessage();

  return (
    <Notice
      tone="warning"
      icon="account-lock-outline"
      title="Account suspended"
      message={message}
    />
  );
}
