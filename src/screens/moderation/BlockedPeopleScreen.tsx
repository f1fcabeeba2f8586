import BlockCard from '../../components/moderation/BlockCard';
import BlockCardSkeleton from '../../components/moderation/BlockCardSkeleton';
import EmptyState from '../../components/ui/EmptyState';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useBlocks } from '../../hooks/blocks/useBlocks';

export default function BlockedPeopleScreen() {
  const query = useBlocks();

  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <PagedList
        query={query}
        getItemKey={block => block.id}
        renderItem={block => <BlockCard key={block.id} block={block} />}
        skeleton={<BlockCardSkeleton />}
        emptyState={
          <EmptyState
            icon="account-cancel-outline"
            title="You haven’t blocked anyone"
            message="To stop seeing someone’s posts, choose Block in the menu of their report or comment."
          />
        }
      />
    </Screen>
  );
}
