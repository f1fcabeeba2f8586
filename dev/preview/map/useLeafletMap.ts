import { Map as LeafletMap } from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTheme } from '../../../src/hooks/theme/useTheme';
import type { MapViewport, MapViewProps } from '../../../src/services/mapTypes';
import { BasemapLayer } from './BasemapLayer';
import { loadMapData } from './mapData';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

const MIN_ZOOM = 5;
const MAX_ZOOM = 20;

function getViewport(map: LeafletMap): MapViewport {
  const bounds = map.getBounds();
  return {
    center: { ...map.getCenter() },
    zoom: map.getZoom(),
    bounds: {
      west: bounds.getWest(),
      south: bounds.getSouth(),
      east: bounds.getEast(),
      north: bounds.getNorth(),
    },
  };
}

/** Mounts a map with its base layer. `map` is null until the first effect. */
export function useLeafletMap(props: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<LeafletMap>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [{ initialCamera, isStatic }] = useState(props);
  const palette = useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current!;
    const leafletMap = new LeafletMap(container, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      zoomControl: false,
      fadeAnimation: false,
      trackResize: false,
      keyboard: !isStatic,
    });
    mapRef.current = leafletMap;
    leafletMap
      .on('moveend', () =>
        getProps().onViewportChange?.(getViewport(leafletMap)),
      )
      .on('click', ({ latlng }) => getProps().onMapPress?.({ ...latlng }))
      .setView(initialCamera.center, initialCamera.zoom);
    const resizeObserver = new ResizeObserver(() => {
      // A hidden screen's map has no size, and keeps its last viewport.
      if (container.clientWidth > 0) leafletMap.invalidateSize();
    });
    resizeObserver.observe(container);
    setMap(leafletMap);
    return () => {
      resizeObserver.disconnect();
      leafletMap.remove();
    };
  }, [initialCamera, isStatic]);

  useEffect(() => {
    if (!map) return;
    let layer: BasemapLayer | undefined;
    let isCurrent = true;
    loadMapData().then(mapData => {
      if (isCurrent) layer = new BasemapLayer(mapData, palette).addTo(map);
    });
    return () => {
      isCurrent = false;
      layer?.remove();
    };
  }, [map, palette]);

  // A parent's mount effect can call the handle before `map` is set.
  useImperativeHandle(props.ref, () => ({
    moveCamera: ({ center, zoom }) =>
      mapRef.current?.setView(center, zoom, { animate: false }),
  }));

  return { containerRef, map };
}
