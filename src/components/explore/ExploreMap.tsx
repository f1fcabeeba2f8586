import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ComponentType,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useDevicePoint } from '../../hooks/device/useDevicePoint';
import { useLoadClusterReports } from '../../hooks/explore/useClusterReports';
import { useExploreReports } from '../../hooks/explore/useExploreReports';
import { useLocateOnRequest } from '../../hooks/explore/useLocateOnRequest';
import { useMapCamera } from '../../hooks/explore/useMapCamera';
import {
  useMapMarkers,
  type ClusterMarker,
} from '../../hooks/explore/useMapMarkers';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { MapCamera, MapViewProps } from '../../services/mapTypes';
import { clearPlace, useExploreStore } from '../../stores/exploreStore';
import { getClusterCamera } from '../../utils/clusterCamera';
import IconButton from '../ui/IconButton';
import SavedResultsBanner from '../ui/SavedResultsBanner';
import SheetPanel from '../ui/SheetPanel';
import ClusterPreview from './ClusterPreview';
import MapStatus from './MapStatus';
import PinPreview from './PinPreview';

type Props = {
  MapView: ComponentType<MapViewProps>;
  lastCameraRef: RefObject<MapCamera | null>;
};

type Selection = { pinId?: string; cluster?: ClusterMarker };

/** The sheet's handle and bottom padding. */
const SHEET_FRAME_HEIGHT = 36;

export default function ExploreMap({ MapView, lastCameraRef }: Props) {
  const [selection, setSelection] = useState<Selection | null>(null);
  const [previewHeight, setPreviewHeight] = useState(0);
  const devicePoint = useDevicePoint();
  const { mapRef, initialCamera, viewport, centerMap, handleViewportChange } =
    useMapCamera(lastCameraRef);
  const { isLocating, locateDevice } = useLocateOnRequest(point => {
    clearPlace();
    centerMap(point);
  });
  const savedReports = useExploreReports().query.data?.pages[0].items;
  const { query, pins, clusters } = useMapMarkers(viewport, savedReports);
  const hasMarkers = pins.length + clusters.length > 0;
  const clusterLoad = useLoadClusterReports();
  useBackHandler(useIsFocused() && selection !== null, clearSelection);

  // New filters may exclude the selection.
  const handleControlsChange = useEffectEvent(clearSelection);
  useEffect(() => useExploreStore.subscribe(() => handleControlsChange()), []);

  function clearSelection() {
    // Drops the callback of a cluster that is still loading.
    clusterLoad.reset();
    setSelection(null);
  }

  function selectPin(pinId: string) {
    clusterLoad.reset();
    setSelection({ pinId });
  }

  // A cluster's bounds are whole tiles, so only its reports show how far apart they are.
  function openCluster(clusterId: string) {
    const cluster = clusters.find(({ id }) => id === clusterId);
    if (!cluster || !viewport) {
      return;
    }
    setSelection(null);
    clusterLoad.mutate(cluster, {
      onSettled(reports) {
        // The cluster's own point stands in for the reports of later pages.
        const camera =
          reports && getClusterCamera([cluster, ...reports], viewport);
        if (camera) {
          mapRef.current?.moveCamera(camera);
        } else {
          setSelection({ cluster });
        }
      },
    });
  }

  return (
    <View style={styles.fill}>
      <MapView
        ref={mapRef}
        initialCamera={initialCamera}
        pins={pins}
        clusters={clusters}
        selectedPinId={selection?.pinId}
        devicePoint={devicePoint}
        onViewportChange={handleViewportChange}
        onMapPress={clearSelection}
        onPinPress={selectPin}
        onClusterPress={openCluster}
        style={styles.fill}
      />
      {/* Over the map: resizing it would start a new request and clear the error. */}
      <View style={styles.banner}>
        <SavedResultsBanner
          query={{
            data: query.data ?? savedReports,
            error: query.error,
            isRefetchError: query.isError,
          }}
        />
      </View>
      <View
        style={[
          styles.controls,
          selection && { bottom: previewHeight + SHEET_FRAME_HEIGHT },
        ]}
      >
        <IconButton
          icon="crosshairs-gps"
          label="Show my location"
          variant="floating"
          isBusy={isLocating}
          onPress={locateDevice}
          style={styles.locateButton}
        />
        {!selection && (
          <MapStatus
            query={query}
            hasMarkers={hasMarkers}
            isOpeningCluster={clusterLoad.isPending}
          />
        )}
      </View>
      {selection && (
        <SheetPanel onClose={clearSelection}>
          <View
            onLayout={event =>
              setPreviewHeight(event.nativeEvent.layout.height)
            }
          >
            {selection.cluster && (
              <ClusterPreview cluster={selection.cluster} />
            )}
            {selection.pinId !== undefined && (
              <PinPreview
                reportId={selection.pinId}
                savedReport={savedReports?.find(
                  ({ id }) => id === selection.pinId,
                )}
              />
            )}
          </View>
        </SheetPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  banner: { position: 'absolute', top: 0, left: 0, right: 0 },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  locateButton: { alignSelf: 'flex-end' },
});
