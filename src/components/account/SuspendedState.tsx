import { useSuspensionMessage } from '../../hooks/account/useSuspensionMessage';
import EmptyState from '../ui/EmptyState';

export default function SuspendedState() {
  const message = useSuspensionMessage();

  return (
    <EmptyState
      icon="account-lock-outline"
      title="You cannot post"
      message={message}
    />
  );
}
