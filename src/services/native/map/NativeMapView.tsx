import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import MapView, { type MapPressEvent } from 'react-native-maps';
import type { MapViewProps } from '../../mapTypes';
import MapMarkers from './MapMarkers';
import { convertToCoordinates, type MapSize } from './regions';
import { useNativeMapCamera } from './useNativeMapCamera';

export default function NativeMapView(props: MapViewProps) {
  const { isStatic = false, onMapPress, style } = props;
  const [size, setSize] = useState<MapSize | null>(null);
  const cameraProps = useNativeMapCamera(props, size);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    // A marker's press bubbles up to the map.
    if (nativeEvent.action !== 'marker-press') {
      onMapPress?.(convertToCoordinates(nativeEvent.coordinate));
    }
  }

  return (
    <View
      style={style}
      pointerEvents={isStatic ? 'none' : 'auto'}
      onLayout={handleLayout}
    >
      {cameraProps && (
        <MapView
          {...cameraProps}
          style={StyleSheet.absoluteFill}
          // A region describes the viewport only while the map is flat and faces north.
          pitchEnabled={false}
          rotateEnabled={false}
          moveOnMarkerPress={false}
          showsIndoors={false}
          toolbarEnabled={false}
          onPress={handlePress}
          // Google Maps reports a press on a place label only here.
          onPoiClick={({ nativeEvent }) =>
            onMapPress?.(convertToCoordinates(nativeEvent.coordinate))
          }
        >
          <MapMarkers {...props} />
        </MapView>
      )}
    </View>
  );
}
