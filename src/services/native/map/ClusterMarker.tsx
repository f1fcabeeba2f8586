import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { CLUSTER_SIZE } from '../../../assets/pins/sizes';
import { fixedColors, radii, typography } from '../../../config/theme';
import type { MapCluster } from '../../mapTypes';
import { convertToLatLng } from './regions';

type Props = { cluster: MapCluster; title?: string; onPress(): void };

/** Android redraws a tracked marker's bitmap, so tracking ends after its layout. */
const TRACKING_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const HALO_ALPHA = '33';

export default function ClusterMarker({ cluster, title, onPress }: Props) {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToLatLng(cluster)}
      title={title}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={isTracking}
      onPress={onPress}
    >
      <View collapsable={false} style={styles.halo}>
        <View style={styles.circle}>
          <Text allowFontScaling={false} style={styles.count}>
            {cluster.label}
          </Text>
        </View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.onPrimary + HALO_ALPHA,
  },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: fixedColors.onMedia,
    backgroundColor: fixedColors.onPrimary,
  },
  count: { ...typography.label, color: fixedColors.onMedia },
});
