import { getFailureMessage } from '../../api/errorMessages';
import EmptyState from '../ui/EmptyState';

export default function SuspendedState() {
  return (
    <EmptyState
      icon="account-cancel-outline"
      title="You cannot post"
      message={`${getFailureMessage(
        'account_suspended',
      )} If this is a mistake, the Account tab says who to write to.`}
    />
  );
}
