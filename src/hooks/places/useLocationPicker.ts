import { useRef, useState } from 'react';
import type { MapHandle, MapViewProps } from '../../services/mapTypes';
import { useCurrentUser } from '../../stores/sessionStore';
import type { ReportLocation } from '../../types/draft';
import type { Coordinates } from '../../types/geo';
import { ACCRA, CITY_ZOOM } from '../../utils/geo';
import { useDeviceLocation } from '../device/useDeviceLocation';
import { useDevicePoint } from '../device/useDevicePoint';
import { useOnBackground } from '../useOnBackground';

const STREET_ZOOM = 16;

export function useLocationPicker(
  location: ReportLocation | null,
  onChange: (location: ReportLocation) => void,
) {
  const mapRef = useRef<MapHandle>(null);
  const devicePoint = useDevicePoint();
  const homePoint = useCurrentUser()?.homePoint;
  const [mapCenter, setMapCenter] = useState<Coordinates>(
    location ?? devicePoint ?? homePoint ?? ACCRA,
  );
  const [mode, setMode] = useState(location?.locationSource);

  function centerMap({ lat, lng }: Coordinates) {
    mapRef.current?.moveCamera({ center: { lat, lng }, zoom: STREET_ZOOM });
  }

  const { status, locateDevice, stopLocating } = useDeviceLocation(fix => {
    onChange({ ...fix, locationSource: 'gps' });
    centerMap(fix);
  });
  const hasGpsFailed = ['denied', 'blocked', 'unavailable'].includes(status);
  const isManual = mode === 'manual' || hasGpsFailed;

  // The user may fix the cause in Settings, which would make its notice false.
  useOnBackground(hasGpsFailed, startManualMode);

  function startGpsMode() {
    setMode('gps');
    if (hasGpsFailed) {
      // Clears the failure before Android's permission dialog backgrounds the app.
      stopLocating();
    }
    locateDevice();
  }

  function startManualMode() {
    setMode('manual');
    // A late fix must not move a pin that the user has placed.
    stopLocating();
  }

  function placePin({ lat, lng }: Coordinates) {
    startManualMode();
    onChange({ lat, lng, accuracyM: null, locationSource: 'manual' });
  }

  function selectPlace(place: Coordinates) {
    placePin(place);
    centerMap(place);
  }

  // Until the user moves it, a manual pin marks the centre and is no location.
  const unplacedPin = isManual ? { ...mapCenter, accuracyM: null } : undefined;
  const mapProps: MapViewProps = {
    ref: mapRef,
    initialCamera: {
      center: mapCenter,
      zoom: location ? STREET_ZOOM : CITY_ZOOM,
    },
    draggablePin: location ?? unplacedPin,
    onViewportChange: viewport => setMapCenter(viewport.center),
    onMapPress: placePin,
    onPinDragEnd: placePin,
  };

  return {
    status,
    isManual,
    isGps: mode === 'gps' && !hasGpsFailed,
    mapProps,
    startGpsMode,
    startManualMode,
    selectPlace,
  };
}
