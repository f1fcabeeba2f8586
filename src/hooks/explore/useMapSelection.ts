import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { MapCamera, MapPin, MapViewport } from '../../services/mapTypes';
import { useExploreStore } from '../../stores/exploreStore';
import type { Coordinates } from '../../types/geo';
import { getCorners } from '../../utils/bbox';
import { getClusterCamera } from '../../utils/clusterCamera';
import {
  getPreviewCamera,
  type PreviewLayout,
} from '../../utils/previewCamera';
import { useBackHandler } from '../useBackHandler';
import { useLoadClusterReports } from './useClusterReports';
import type { ClusterMarker } from './useMapMarkers';

type Selection = { pinId?: string; cluster?: ClusterMarker };

/** One page of the list. A larger cluster zooms to its tiles, without a request. */
const MAX_LOADED_REPORT_COUNT = 20;

/** Handles presses on markers: each one selects, or zooms into a cluster. */
export function useMapSelection(
  { pins, clusters }: { pins: MapPin[]; clusters: ClusterMarker[] },
  viewport: MapViewport | undefined,
  previewLayout: PreviewLayout,
  moveCamera: (camera: MapCamera) => void,
) {
  const [selection, setSelection] = useState<Selection | null>(null);
  const clusterLoad = useLoadClusterReports();
  const isFocused = useIsFocused();
  const selectedPin = pins.find(({ id }) => id === selection?.pinId);
  useBackHandler(isFocused && selection !== null, clearSelection);

  // New filters may exclude the selection.
  const handleControlsChange = useEffectEvent(clearSelection);
  useEffect(() => useExploreStore.subscribe(() => handleControlsChange()), []);

  // The report may have been deleted on the screen that its preview opened.
  const deselectRemovedPin = useEffectEvent(() => {
    if (selection?.pinId !== undefined && !selectedPin) {
      clearSelection();
    }
  });
  useEffect(() => {
    if (isFocused) {
      deselectRemovedPin();
    }
  }, [isFocused]);

  const uncoverSelectedPin = useEffectEvent(() => {
    const camera =
      selectedPin &&
      viewport &&
      getPreviewCamera(selectedPin, viewport, previewLayout);
    if (camera) {
      moveCamera(camera);
    }
  });
  useEffect(
    () => uncoverSelectedPin(),
    [selection, previewLayout.coveredHeight],
  );

  function clearSelection() {
    // Drops the callback of a cluster that is still loading.
    clusterLoad.reset();
    setSelection(null);
  }

  function selectPin(pinId: string) {
    clusterLoad.reset();
    setSelection({ pinId });
  }

  function zoomOrSelectCluster(cluster: ClusterMarker, points: Coordinates[]) {
    const camera = viewport && getClusterCamera([cluster, ...points], viewport);
    if (camera) {
      moveCamera(camera);
    } else {
      setSelection({ cluster });
    }
  }

  function openCluster(clusterId: string) {
    const cluster = clusters.find(({ id }) => id === clusterId);
    if (!cluster) {
      return;
    }
    clearSelection();
    if (cluster.reportCount > MAX_LOADED_REPORT_COUNT) {
      zoomOrSelectCluster(cluster, cluster.memberBounds.flatMap(getCorners));
      return;
    }
    // Its bounds are whole tiles, so only its reports show how far apart they are.
    clusterLoad.mutate(cluster, {
      onSettled: (reports = []) => zoomOrSelectCluster(cluster, reports),
    });
  }

  return {
    selection,
    isOpeningCluster: clusterLoad.isPending,
    clearSelection,
    selectPin,
    openCluster,
  };
}
