import { getErrorMessage } from '../../api/errorMessages';
import EmptyState from './EmptyState';

type Props = { error: unknown; onRetry(): void; title?: string };

export default function ErrorState({
  error,
  onRetry,
  title = 'Could not load this',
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
