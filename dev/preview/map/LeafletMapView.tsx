import { View } from 'react-native';
import type { MapViewProps } from '../../../src/services/mapTypes';
import MapOverlays from './MapOverlays';
import { useLeafletMap } from './useLeafletMap';

export default function LeafletMapView(props: MapViewProps) {
  const { containerRef, map } = useLeafletMap(props);

  return (
    <View style={props.style}>
      <div
        ref={containerRef}
        className="map"
        data-testid="map"
        inert={props.isStatic}
      />
      {map && <MapOverlays {...props} map={map} />}
    </View>
  );
}
