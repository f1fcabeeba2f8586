import { divIcon, type Map as LeafletMap, marker } from 'leaflet';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import type { Coordinates } from '../../../src/types/geo';

type Props = {
  map: LeafletMap;
  point: Coordinates;
  anchor: 'center' | 'bottom';
  label: string;
  zIndex?: number;
  onPress?(): void;
  onDragEnd?(point: Coordinates): void;
  children: ReactNode;
};

export default function MapMarker({
  map,
  point: { lat, lng },
  anchor,
  label,
  zIndex = 0,
  onPress,
  onDragEnd,
  children,
}: Props) {
  const [container] = useState(() => document.createElement('div'));
  const [layer] = useState(() =>
    marker([lat, lng], {
      icon: divIcon({ html: container, className: '', iconSize: [0, 0] }),
      interactive: Boolean(onPress ?? onDragEnd),
      draggable: Boolean(onDragEnd),
      keyboard: false,
    }),
  );
  const handlePress = useEffectEvent(() => onPress?.());
  const handleDragEnd = useEffectEvent(() =>
    onDragEnd?.({ ...layer.getLatLng() }),
  );

  useEffect(() => {
    const listeners = {
      click: () => handlePress(),
      dragend: () => handleDragEnd(),
    };
    layer.addTo(map).on(listeners);
    return () => {
      layer.remove().off(listeners);
    };
  }, [layer, map]);

  useEffect(() => {
    layer.setLatLng([lat, lng]).setZIndexOffset(zIndex);
  }, [layer, lat, lng, zIndex]);

  const className = `map-marker map-marker-${anchor}`;
  return createPortal(
    onPress ? (
      <button className={className} aria-label={label}>
        {children}
      </button>
    ) : (
      <div className={className} role="img" aria-label={label}>
        {children}
      </div>
    ),
    container,
  );
}
