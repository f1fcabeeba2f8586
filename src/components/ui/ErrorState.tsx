import { getErrorMessage } from '../../api/errorMessages';
import EmptyState from './EmptyState';

type Props = { title?: string; error: unknown; onRetry(): void };

export default function ErrorState({
  title = 'Could not load this',
  error,
  onRetry,
}: Props) {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
