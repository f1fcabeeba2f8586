import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import type {
  PlaceResult,
  ReportCategory,
  StatisticsResponse,
} from '../../api/generated';
import { PERIOD_OPTIONS } from '../../config/periods';
import { spacing } from '../../config/theme';
import { usePullToRefresh } from '../../hooks/lists/usePullToRefresh';
import { useStatistics } from '../../hooks/statistics/useStatistics';
import { getServices } from '../../services/registry';
import { showErrorToast } from '../../stores/toastStore';
import { describeStatistics } from '../../utils/describeStatistics';
import Chip from '../ui/Chip';
import MenuSheet from '../ui/MenuSheet';
import QueryFallback from '../ui/QueryFallback';
import SavedResultsBanner from '../ui/SavedResultsBanner';
import ScreenHeader from '../ui/ScreenHeader';
import SegmentedControl from '../ui/SegmentedControl';
import AreaFigures from './AreaFigures';
import AreaFiguresSkeleton from './AreaFiguresSkeleton';

type Props = { place: PlaceResult; onChangePlace(): void };

const DEFAULT_DAYS = 90;
const DEFAULT_RADIUS_KM = 5;
const RADIUS_OPTIONS = [
  { value: 1, icon: 'home-outline', description: 'A few streets' },
  { value: 5, icon: 'home-group', description: 'The neighbourhoods around' },
  { value: 10, icon: 'city-variant-outline', description: 'A whole town' },
] as const;

export default function AreaOverview({ place, onChangePlace }: Props) {
  const [days, setDays] = useState(DEFAULT_DAYS);
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const [exportCategory, setExportCategory] = useState<ReportCategory>();
  const [isRadiusMenuOpen, setIsRadiusMenuOpen] = useState(false);
  const params = { lat: place.lat, lng: place.lng, radiusKm, days };
  const query = useStatistics(params);
  const refreshProps = usePullToRefresh(query.refetch);
  const { data } = query;

  function shareFigures(statistics: StatisticsResponse) {
    getServices()
      .sharing.shareText(describeStatistics(statistics, place.areaName, params))
      .catch(showErrorToast);
  }

  return (
    <>
      <ScreenHeader
        title={place.areaName}
        actions={
          data && [
            {
              icon: 'share-variant-outline',
              label: 'Share',
              onPress: () => shareFigures(data),
            },
          ]
        }
      >
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={days}
          onChange={setDays}
        />
      </ScreenHeader>
      <SavedResultsBanner query={query} />
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.content}
      >
        <View style={styles.chips}>
          <Chip
            icon="map-marker-outline"
            label="Change place"
            onPress={onChangePlace}
          />
          <Chip
            label={`Within ${radiusKm} km`}
            trailingIcon="chevron-down"
            onPress={() => setIsRadiusMenuOpen(true)}
          />
        </View>
        {data ? (
          <AreaFigures
            statistics={data}
            params={params}
            exportCategory={exportCategory}
            onChangeExportCategory={setExportCategory}
          />
        ) : (
          <QueryFallback query={query} skeleton={<AreaFiguresSkeleton />} />
        )}
      </ScrollView>
      <MenuSheet
        title="How far around?"
        isOpen={isRadiusMenuOpen}
        onClose={() => setIsRadiusMenuOpen(false)}
        actions={RADIUS_OPTIONS.map(({ value, ...option }) => ({
          ...option,
          label: `${value} km`,
          isSelected: value === radiusKm,
          onPress: () => setRadiusKm(value),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -6,
  },
});
