import { getErrorMessage } from '../../api/errorMessages';
import EmptyState from './EmptyState';

type Props = { error: unknown; onRetry(): void };

export default function ErrorState({ error, onRetry }: Props) {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title="Could not load this"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
