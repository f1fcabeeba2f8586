import { StyleSheet, View } from 'react-native';
import type { ReportSummary } from '../../api/generated';
import { MODERATION_ACTIONS } from '../../config/moderation';
import { spacing } from '../../config/theme';
import { useOriginalCandidates } from '../../hooks/moderation/useOriginalCandidates';
import ReportCardSkeleton from '../reports/ReportCardSkeleton';
import EmptyState from '../ui/EmptyState';
import Notice from '../ui/Notice';
import PagedList from '../ui/PagedList';
import SectionLabel from '../ui/SectionLabel';
import OriginalCard from './OriginalCard';

type Props = { duplicate: ReportSummary; searchText: string };

export default function OriginalList({ duplicate, searchText }: Props) {
  const query = useOriginalCandidates(duplicate, searchText);

  return (
    <PagedList
      query={query}
      scrollResetKey={searchText}
      getItemKey={candidate => candidate.id}
      renderItem={candidate => (
        <OriginalCard
          key={candidate.id}
          duplicate={duplicate}
          candidate={candidate}
        />
      )}
      skeleton={<ReportCardSkeleton />}
      header={
        <View style={styles.header}>
          <Notice
            icon={MODERATION_ACTIONS.mark_duplicate.icon}
            message={`Choose the original of report ${duplicate.reportNumber}, “${duplicate.title}”.`}
          />
          <SectionLabel>
            {searchText ? 'Search results' : 'Nearby reports'}
          </SectionLabel>
        </View>
      }
      emptyState={
        <EmptyState
          icon="magnify"
          title={searchText ? 'No other report matches' : 'No reports nearby'}
          message="Search by the original’s number, ID or words. Hidden reports and duplicates are not listed."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginBottom: spacing.md },
});
