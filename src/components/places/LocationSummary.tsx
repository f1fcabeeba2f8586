import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import type { LocationStatus } from '../../hooks/device/useDeviceLocation';
import { getServices } from '../../services/registry';
import type { ReportLocation } from '../../types/draft';
import ListRow from '../ui/ListRow';
import LocationNotice from './LocationNotice';
import LocationRow from './LocationRow';

type Props = {
  location: ReportLocation | null;
  status: LocationStatus;
  isManual: boolean;
};

function getPrompt(status: LocationStatus, isManual: boolean) {
  if (status === 'locating') {
    return { title: 'Finding you…', subtitle: 'This is quickest in the open.' };
  }
  if (isManual && getServices().MapView) {
    return {
      title: 'Place the pin',
      subtitle: 'Hold and drag it, or tap the map.',
    };
  }
  return {
    title: 'No location yet',
    subtitle: 'Use your location, or search.',
  };
}

export default function LocationSummary({ location, status, isManual }: Props) {
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.summary}>
      {location ? (
        <LocationRow location={location} />
      ) : (
        <ListRow icon="map-marker-outline" {...getPrompt(status, isManual)} />
      )}
      <LocationNotice location={location} status={status} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, paddingHorizontal: spacing.lg },
});
