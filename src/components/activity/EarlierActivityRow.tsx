import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { loadNextPage } from '../../api/paging';
import { spacing } from '../../config/theme';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import Button from '../ui/Button';
import IconTile from '../ui/IconTile';
import Notice from '../ui/Notice';
import TimelineRow from './TimelineRow';

type Props = { query: UseInfiniteQueryResult<unknown> };

export default function EarlierActivityRow({ query }: Props) {
  const isOffline = useIsOffline();

  return (
    <TimelineRow
      marker={<IconTile icon="history" shape="circle" />}
      title="Earlier activity"
      caption={isOffline ? 'This needs a connection.' : undefined}
      isLast={false}
    >
      {query.isFetchNextPageError && !isOffline && (
        <Notice
          tone="danger"
          message={getErrorMessage(query.error)}
          style={styles.notice}
        />
      )}
      <Button
        label="Show more"
        aria-label="Show more earlier activity"
        variant="secondary"
        size="compact"
        isDisabled={isOffline}
        isBusy={query.isFetching}
        onPress={() => loadNextPage(query)}
      />
    </TimelineRow>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.xs } });
