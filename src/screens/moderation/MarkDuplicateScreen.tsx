import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import SearchField from '../../components/form/SearchField';
import OriginalList from '../../components/moderation/OriginalList';
import ReportFallback from '../../components/reportDetail/ReportFallback';
import ReportCardSkeleton from '../../components/reports/ReportCardSkeleton';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {
  MAX_REPORT_SEARCH_LENGTH,
  SEARCH_DEBOUNCE_MS,
} from '../../config/search';
import { spacing } from '../../config/theme';
import { isReportUnavailable, useReport } from '../../hooks/reports/useReport';
import type { ScreenProps } from '../../navigation/types';

export default function MarkDuplicateScreen({
  route,
}: ScreenProps<'MarkDuplicate'>) {
  const reportQuery = useReport(route.params.reportId);
  const [text, setText] = useState('');
  const [searchText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);

  return (
    <Screen>
      <ScreenHeader title="Mark duplicate of…" leading="close">
        <SearchField
          placeholder="Report number, ID or words"
          maxLength={MAX_REPORT_SEARCH_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </ScreenHeader>
      {reportQuery.data && !isReportUnavailable(reportQuery.error) ? (
        <OriginalList duplicate={reportQuery.data} searchText={searchText} />
      ) : (
        <ReportFallback
          query={reportQuery}
          skeleton={
            <View style={styles.skeleton}>
              <ReportCardSkeleton />
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg },
});
