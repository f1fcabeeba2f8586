import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import type { MapCamera, MapViewProps } from '../../src/services/mapTypes';

export function createViewport(camera: MapCamera) {
  const { lat, lng } = camera.center;
  const radiusDegrees = 270 / 2 ** camera.zoom;
  const bounds = {
    west: lng - radiusDegrees,
    south: lat - radiusDegrees,
    east: lng + radiusDegrees,
    north: lat + radiusDegrees,
  };
  return { ...camera, bounds };
}

/**
 * Draws pins and clusters as buttons. Other gestures are events on the map:
 * `fireEvent(screen.getByTestId('map'), 'mapPress', point)`.
 */
export function createFakeMap() {
  const mapHandle = { moveCamera: jest.fn() };

  function MapView({ ref, pins = [], clusters = [], ...props }: MapViewProps) {
    useImperativeHandle(ref, () => mapHandle);
    const reportInitialViewport = useEffectEvent(() =>
      props.onViewportChange?.(createViewport(props.initialCamera)),
    );
    useEffect(() => {
      reportInitialViewport();
    }, []);

    const markers = [
      ...pins.map(pin => ({ ...pin, onPress: props.onPinPress })),
      ...clusters.map(cluster => ({
        ...cluster,
        onPress: props.onClusterPress,
      })),
    ];
    return (
      <View testID="map">
        {markers.map(({ id, accessibilityLabel, onPress }) => (
          <Pressable
            key={id}
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => onPress?.(id)}
          />
        ))}
      </View>
    );
  }

  return { MapView, mapHandle };
}
