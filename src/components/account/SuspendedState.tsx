import { useSuspensionMessage } from '../../hooks/account/useSuspensionMessage';
import EmptyState from '../ui/EmptyState';

export default function SuspendedState() {
  const message = useSuspensionMessage();

  return (
    <EmptyState
      icon="account-cancel-outline"
      title="You cannot post"
      message={message}
    />
  );
}
