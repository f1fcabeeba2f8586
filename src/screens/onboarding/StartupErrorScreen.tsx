import EmptyState from '../../components/ui/EmptyState';
import FullHeightScrollView from '../../components/ui/FullHeightScrollView';
import Screen from '../../components/ui/Screen';

type Props = { onRetry(): void };

export default function StartupErrorScreen({ onRetry }: Props) {
  return (
    <Screen background="surface">
      <FullHeightScrollView>
        <EmptyState
          icon="database-alert-outline"
          title="Dawuro could not start"
          message="Your saved reports could not be read. Nothing has been deleted. Free some space on your phone, then try again."
          action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
        />
      </FullHeightScrollView>
    </Screen>
  );
}
