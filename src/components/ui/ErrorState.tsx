import { getErrorMessage } from '../../api/errorMessages';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import EmptyState from './EmptyState';

type Props = { title?: string; error: unknown; onRetry(): void };

export default function ErrorState({
  title = 'Could not load this',
  error,
  onRetry,
}: Props) {
  useAnnouncement(title);

  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
