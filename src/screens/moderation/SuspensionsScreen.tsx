import RecordCardSkeleton from '../../components/moderation/RecordCardSkeleton';
import SuspensionCard from '../../components/moderation/SuspensionCard';
import EmptyState from '../../components/ui/EmptyState';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useSuspensions } from '../../hooks/moderation/useModerationLists';

export default function SuspensionsScreen() {
  const query = useSuspensions();

  return (
    <Screen>
      <ScreenHeader title="Suspensions" />
      <PagedList
        query={query}
        getItemKey={suspension => suspension.id}
        renderItem={suspension => (
          <SuspensionCard key={suspension.id} suspension={suspension} />
        )}
        skeleton={<RecordCardSkeleton hasButton />}
        emptyState={
          <EmptyState
            icon="account-lock-open-outline"
            title="Nobody is suspended"
            message="Suspensions are listed here by the post that led to them, without names."
          />
        }
      />
    </Screen>
  );
}
