import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import SearchField from '../../components/form/SearchField';
import OriginalList from '../../components/moderation/OriginalList';
import ReportCardSkeleton from '../../components/reports/ReportCardSkeleton';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {
  MAX_REPORT_SEARCH_LENGTH,
  SEARCH_DEBOUNCE_MS,
} from '../../config/search';
import { spacing } from '../../config/theme';
import { useReport } from '../../hooks/reports/useReport';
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
      {reportQuery.data ? (
        <OriginalList duplicate={reportQuery.data} searchText={searchText} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fallback}
        >
          <QueryFallback
            query={reportQuery}
            skeleton={<ReportCardSkeleton />}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, padding: spacing.lg },
});
