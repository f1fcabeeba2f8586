import { StyleSheet } from 'react-native';
import type { LocationStatus } from '../../hooks/device/useDeviceLocation';
import { getServices } from '../../services/registry';
import type { ReportLocation } from '../../types/draft';
import Card from '../ui/Card';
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
      subtitle: 'Drag it, tap the map or search.',
    };
  }
  return {
    title: 'No location yet',
    subtitle: 'Use your location, or search.',
  };
}

export default function LocationCard({ location, status, isManual }: Props) {
  return (
    <Card variant="floating" style={styles.card}>
      {location ? (
        <LocationRow location={location} />
      ) : (
        <ListRow icon="map-marker-outline" {...getPrompt(status, isManual)} />
      )}
      <LocationNotice location={location} status={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
