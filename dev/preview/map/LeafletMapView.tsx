import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '../../../src/services/mapTypes';
import MapOverlays from './MapOverlays';
import { useLeafletMap } from './useLeafletMap';

const FIT_PADDING_PX = 48;

export default function LeafletMapView({ ref, style, ...props }: MapViewProps) {
  const { containerRef, map } = useLeafletMap(props);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }) =>
      map?.setView(center, zoom, { animate: false }),
    fitBounds: ({ west, south, east, north }) =>
      map?.fitBounds(
        [
          [south, west],
          [north, east],
        ],
        {
          padding: [FIT_PADDING_PX, FIT_PADDING_PX],
          animate: false,
        },
      ),
  }));

  return (
    <View style={style}>
      <div
        ref={containerRef}
        className="map"
        data-testid="map"
        inert={props.isStatic}
      />
      {map && <MapOverlays map={map} {...props} />}
    </View>
  );
}
