import { circle, type Map as LeafletMap } from 'leaflet';
import { useEffect } from 'react';
import { Image } from 'react-native';
import {
  DEVICE_POINT_IMAGE,
  DRAGGABLE_PIN_IMAGE,
  getPinImage,
} from '../../../src/assets/pins';
import { CLUSTER_SIZE } from '../../../src/assets/pins/sizes';
import type { MapViewProps } from '../../../src/services/mapTypes';
import MapMarker from './MapMarker';

const FRONT_Z_INDEX = 10_000;

type Props = MapViewProps & { map: LeafletMap };

function renderPinImage({ source, width, height }: typeof DRAGGABLE_PIN_IMAGE) {
  return <Image source={source} style={{ width, height }} />;
}

export default function MapOverlays({
  map,
  pins = [],
  selectedPinId,
  clusters = [],
  devicePoint,
  draggablePin,
  onPinPress,
  onClusterPress,
  onPinDragEnd,
}: Props) {
  useEffect(() => {
    if (!draggablePin?.accuracyM) return;
    const accuracyCircle = circle(draggablePin, {
      radius: draggablePin.accuracyM,
      className: 'map-accuracy-circle',
      interactive: false,
    }).addTo(map);
    return () => {
      accuracyCircle.remove();
    };
  }, [map, draggablePin]);

  return (
    <>
      {devicePoint && (
        <MapMarker
          map={map}
          point={devicePoint}
          anchor="center"
          label="Your location"
          zIndex={-FRONT_Z_INDEX}
        >
          {renderPinImage(DEVICE_POINT_IMAGE)}
        </MapMarker>
      )}
      {clusters.map(cluster => (
        <MapMarker
          key={cluster.id}
          map={map}
          point={cluster}
          anchor="center"
          label={cluster.accessibilityLabel}
          onPress={() => onClusterPress?.(cluster.id)}
        >
          <div
            className="map-cluster"
            style={{ width: CLUSTER_SIZE, height: CLUSTER_SIZE }}
          >
            {cluster.label}
          </div>
        </MapMarker>
      ))}
      {pins.map(pin => (
        <MapMarker
          key={pin.id}
          map={map}
          point={pin}
          anchor="bottom"
          label={pin.accessibilityLabel}
          zIndex={pin.id === selectedPinId ? FRONT_Z_INDEX : 0}
          onPress={onPinPress && (() => onPinPress(pin.id))}
        >
          {renderPinImage(getPinImage(pin, pin.id === selectedPinId))}
        </MapMarker>
      ))}
      {draggablePin && (
        <MapMarker
          map={map}
          point={draggablePin}
          anchor="bottom"
          label="Report location"
          zIndex={FRONT_Z_INDEX}
          onDragEnd={onPinDragEnd}
        >
          {renderPinImage(DRAGGABLE_PIN_IMAGE)}
        </MapMarker>
      )}
    </>
  );
}
