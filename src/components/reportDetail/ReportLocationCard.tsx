import { StyleSheet, View } from 'react-native';
import type { ReportDetail } from '../../api/generated';
import { spacing } from '../../config/theme';
import { getServices } from '../../services/registry';
import { formatCoordinates } from '../../utils/geo';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

type Props = { report: ReportDetail };

const MAP_ZOOM = 15;

export default function ReportLocationCard({ report }: Props) {
  const { MapView } = getServices();
  const { id, lat, lng, category, status, areaName } = report;
  const coordinates = formatCoordinates(report);

  return (
    <Card style={styles.card}>
      {MapView && (
        <MapView
          // The map reads its camera once, so an edited location remounts it.
          key={coordinates}
          isStatic
          initialCamera={{ center: { lat, lng }, zoom: MAP_ZOOM }}
          pins={[
            { id, lat, lng, category, status, accessibilityLabel: areaName },
          ]}
          style={styles.map}
        />
      )}
      <View style={styles.address}>
        <ListRow icon="map-marker" title={areaName} subtitle={coordinates} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  map: { height: 140 },
  address: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
