import type { UseQueryResult } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, shadows, sizes, spacing } from '../../config/theme';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import { useTheme } from '../../hooks/theme/useTheme';
import { openNewReport } from '../../navigation/signInFlow';
import {
  countFilters,
  NO_FILTERS,
  setFilters,
  useExploreStore,
} from '../../stores/exploreStore';
import Button from '../ui/Button';
import Card from '../ui/Card';
import RetryNotice from '../ui/RetryNotice';
import Text from '../ui/Text';
import TextLink from '../ui/TextLink';

type Props = {
  query: UseQueryResult<unknown>;
  /** Unlike `query.error`, it is kept during the next request. */
  lastError: Error | null;
  hasMarkers: boolean;
  isOpeningCluster: boolean;
};

/** The map's offline, error, loading and empty states, drawn over it. */
export default function MapStatus({
  query,
  lastError,
  hasMarkers,
  isOpeningCluster,
}: Props) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const hasFilters = useExploreStore(
    ({ filters }) => countFilters(filters) > 0,
  );

  if (lastError && !isOffline) {
    // With markers, the saved results banner gives the reason.
    return hasMarkers ? (
      <Button
        label="Retry"
        icon="refresh"
        variant="secondary"
        size="compact"
        isBusy={query.isFetching}
        onPress={query.refetch}
        style={[styles.centered, styles.retryButton]}
      />
    ) : (
      <Card variant="floating" style={styles.card}>
        <RetryNotice
          title="Could not load the reports"
          error={lastError}
          isRetrying={query.isFetching}
          onRetry={query.refetch}
        />
      </Card>
    );
  }
  if (hasMarkers && !isOpeningCluster) {
    return null;
  }
  if (isOffline) {
    return (
      <Card variant="floating" style={styles.card}>
        <Text role="heading" variant="cardTitle">
          You are offline
        </Text>
        <Text variant="caption" color="textSecondary">
          Reports will appear when you are back online.
        </Text>
      </Card>
    );
  }
  if (query.isPending || isOpeningCluster) {
    return (
      <Card variant="floating" style={[styles.centered, styles.loading]}>
        <ActivityIndicator color={colors.text} aria-hidden />
        <Text variant="label">Loading reports</Text>
      </Card>
    );
  }
  return (
    <Card variant="floating" style={styles.card}>
      <Text role="heading" variant="cardTitle">
        No reports here yet
      </Text>
      <Text variant="caption" color="textSecondary">
        {hasFilters
          ? 'Move the map, or try fewer filters.'
          : 'Move the map, or be the first to tell your neighbours.'}
      </Text>
      <View style={styles.actions}>
        <Button
          label="Report an issue"
          icon="plus"
          size="compact"
          onPress={openNewReport}
          style={styles.reportButton}
        />
        {hasFilters && (
          <TextLink
            label="Clear filters"
            size="compact"
            onPress={() => setFilters(NO_FILTERS)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The parent's padding is the rest of the attribution's height.
  card: { marginBottom: sizes.mapAttribution - spacing.lg },
  centered: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
  retryButton: { borderRadius: radii.pill, boxShadow: shadows.floating },
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
  },
  reportButton: { flexGrow: 1 },
});
