import { FlatList, StyleSheet } from 'react-native';
import type { ReportDetail } from '../../api/generated';
import { spacing } from '../../config/theme';
import { refetchReport } from '../../hooks/activity/reportCache';
import { useScrollToNewUpdate } from '../../hooks/activity/useScrollToNewUpdate';
import { useTimeline } from '../../hooks/activity/useTimeline';
import { usePullToRefresh } from '../../hooks/lists/usePullToRefresh';
import TimelineFooter from '../activity/TimelineFooter';
import TimelineItemRow from '../activity/TimelineItemRow';
import ReportOverview from './ReportOverview';

type Props = { report: ReportDetail };

/** The report and its timeline, in one scrolling list. */
export default function ReportContent({ report }: Props) {
  const { query, items } = useTimeline(report.id);
  const scrollProps = useScrollToNewUpdate(items);
  const refreshProps = usePullToRefresh(() => refetchReport(report.id));

  // FlatList, because FlashList would recycle a row's open menu and photo viewer.
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <TimelineItemRow
          item={item}
          report={report}
          isLast={index === items.length - 1}
        />
      )}
      ListHeaderComponent={<ReportOverview report={report} />}
      ListFooterComponent={<TimelineFooter query={query} />}
      ListFooterComponentStyle={styles.footer}
      // Android's default would detach the map and a playing video.
      removeClippedSubviews={false}
      {...scrollProps}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
