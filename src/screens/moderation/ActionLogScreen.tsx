import RecordCard from '../../components/moderation/RecordCard';
import RecordCardSkeleton from '../../components/moderation/RecordCardSkeleton';
import EmptyState from '../../components/ui/EmptyState';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useActionLog } from '../../hooks/moderation/useModerationLists';
import { describeAction } from '../../utils/moderation';

export default function ActionLogScreen() {
  const query = useActionLog();

  return (
    <Screen>
      <ScreenHeader title="Action log" />
      <PagedList
        query={query}
        getItemKey={entry => String(entry.id)}
        renderItem={entry => (
          <RecordCard
            record={entry}
            kind={entry.kind}
            title={describeAction(entry)}
          />
        )}
        skeleton={<RecordCardSkeleton />}
        emptyState={
          <EmptyState
            icon="history"
            title="No actions yet"
            message="Everything that moderators do is recorded here, with their name."
          />
        }
      />
    </Screen>
  );
}
