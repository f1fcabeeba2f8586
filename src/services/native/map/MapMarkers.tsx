import { Fragment } from 'react';
import { Circle } from 'react-native-maps';
import {
  DEVICE_POINT_IMAGE,
  DRAGGABLE_PIN_IMAGE,
  getPinImage,
} from '../../../assets/pins';
import { fixedColors } from '../../../config/theme';
import type { MapViewProps } from '../../mapTypes';
import ClusterMarker from './ClusterMarker';
import ImageMarker from './ImageMarker';
import { convertToCoordinates, convertToLatLng } from './regions';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

const Z_INDEX = { devicePoint: 0, pin: 1, activePin: 2 };
const ACCURACY_FILL_ALPHA = '1F';
const ACCURACY_STROKE_ALPHA = '66';

export default function MapMarkers({
  pins = [],
  selectedPinId,
  clusters = [],
  devicePoint,
  draggablePin,
  onPinPress,
  onClusterPress,
  onPinDragEnd,
}: MapViewProps) {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  // The library gives a marker's `title` to the native map, and not its accessibility
  // props. A title also opens a callout on a press, so only screen readers get one.
  function getTitle(label: string) {
    return isScreenReaderEnabled ? label : undefined;
  }

  return (
    // iOS keeps an empty callout when a title is removed, so that needs new markers.
    <Fragment key={String(isScreenReaderEnabled)}>
      {devicePoint && (
        <ImageMarker
          point={devicePoint}
          image={DEVICE_POINT_IMAGE}
          title={getTitle('Your location')}
          isCentered
          zIndex={Z_INDEX.devicePoint}
        />
      )}
      {clusters.map(cluster => (
        <ClusterMarker
          // Android draws a cluster once, so a new label needs a new marker.
          key={`${cluster.id}:${cluster.label}`}
          cluster={cluster}
          title={getTitle(cluster.accessibilityLabel)}
          onPress={() => onClusterPress?.(cluster.id)}
        />
      ))}
      {pins.map(pin => {
        const isSelected = pin.id === selectedPinId;
        return (
          <ImageMarker
            // An iOS marker never shrinks, so a new size needs a new marker.
            key={`${pin.id}:${isSelected}`}
            point={pin}
            image={getPinImage(pin, isSelected)}
            title={getTitle(pin.accessibilityLabel)}
            zIndex={isSelected ? Z_INDEX.activePin : Z_INDEX.pin}
            onPress={() => onPinPress?.(pin.id)}
          />
        );
      })}
      {draggablePin && draggablePin.accuracyM !== null && (
        <Circle
          // Android redraws a circle with its first values when the map is attached again.
          key={`${draggablePin.lat}:${draggablePin.lng}:${draggablePin.accuracyM}`}
          center={convertToLatLng(draggablePin)}
          radius={draggablePin.accuracyM}
          fillColor={fixedColors.pinOpen + ACCURACY_FILL_ALPHA}
          strokeColor={fixedColors.pinOpen + ACCURACY_STROKE_ALPHA}
        />
      )}
      {draggablePin && (
        <ImageMarker
          point={draggablePin}
          image={DRAGGABLE_PIN_IMAGE}
          title={getTitle('Report location')}
          zIndex={Z_INDEX.activePin}
          draggable
          onDragEnd={({ nativeEvent }) =>
            onPinDragEnd?.(convertToCoordinates(nativeEvent.coordinate))
          }
        />
      )}
    </Fragment>
  );
}
