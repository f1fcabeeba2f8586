import { Image, Platform } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import type { PinImage } from '../../../assets/pins';
import type { Coordinates } from '../../../types/geo';
import { convertToLatLng } from './regions';

type Props = Pick<
  MapMarkerProps,
  'draggable' | 'onDragEnd' | 'onPress' | 'title' | 'zIndex'
> & {
  point: Coordinates;
  image: PinImage;
  /** Puts the image's centre on `point`, instead of its bottom edge. */
  isCentered?: boolean;
};

export default function ImageMarker({
  point,
  image: { source, width, height },
  isCentered = false,
  ...markerProps
}: Props) {
  const coordinate = convertToLatLng(point);

  // Android rasterizes a marker's children, which is slow for many markers.
  if (Platform.OS === 'android') {
    return (
      <Marker
        {...markerProps}
        coordinate={coordinate}
        image={source}
        anchor={{ x: 0.5, y: isCentered ? 0.5 : 1 }}
      />
    );
  }

  // On iOS the `image` prop loads through `RCTBridge.currentBridge`, which is
  // nil without the legacy architecture, so the marker would be invisible.
  return (
    <Marker
      {...markerProps}
      coordinate={coordinate}
      centerOffset={{ x: 0, y: isCentered ? 0 : -height / 2 }}
    >
      <Image source={source} style={{ width, height }} />
    </Marker>
  );
}
