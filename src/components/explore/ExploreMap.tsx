import { useState, type ComponentType, type RefObject } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { useDevicePoint } from '../../hooks/device/useDevicePoint';
import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import { useExploreReports } from '../../hooks/explore/useExploreReports';
import { useLocateOnRequest } from '../../hooks/explore/useLocateOnRequest';
import { useMapCamera } from '../../hooks/explore/useMapCamera';
import { useMapMarkers } from '../../hooks/explore/useMapMarkers';
import { useMapSelection } from '../../hooks/explore/useMapSelection';
import type { MapCamera, MapViewProps } from '../../services/mapTypes';
import { clearPlace } from '../../stores/exploreStore';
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

/** The sheet's handle and bottom padding. */
const SHEET_FRAME_HEIGHT = 36;
/** Used until the first pin's preview is measured. */
const TYPICAL_PREVIEW_HEIGHT = 110;

export default function ExploreMap({ MapView, lastCameraRef }: Props) {
  const [pinPreviewHeight, setPinPreviewHeight] = useState(
    TYPICAL_PREVIEW_HEIGHT,
  );
  const isShortScreen = useIsShortScreen();
  const previewLayout = {
    coveredHeight: pinPreviewHeight + SHEET_FRAME_HEIGHT + sizes.mapAttribution,
    hasLocateButton: !isShortScreen,
  };
  const devicePoint = useDevicePoint();
  const { mapRef, initialCamera, viewport, centerMap, handleViewportChange } =
    useMapCamera(lastCameraRef);
  const { isLocating, locateDevice } = useLocateOnRequest(point => {
    clearPlace();
    centerMap(point);
  });
  const savedReports = useExploreReports().query.data?.pages[0].items;
  const { query, lastError, pins, clusters } = useMapMarkers(
    viewport,
    savedReports,
  );
  const hasMarkers = pins.length + clusters.length > 0;
  const {
    selection,
    isOpeningCluster,
    clearSelection,
    selectPin,
    openCluster,
  } = useMapSelection({ pins, clusters }, viewport, previewLayout, camera =>
    mapRef.current?.moveCamera(camera),
  );
  const areControlsVisible =
    !selection || (!selection.cluster && previewLayout.hasLocateButton);

  return (
    <View style={styles.fill} onTouchStart={() => Keyboard.dismiss()}>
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
      {areControlsVisible && (
        <View
          style={[
            styles.controls,
            selection && { bottom: previewLayout.coveredHeight },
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
              lastError={lastError}
              hasMarkers={hasMarkers}
              isOpeningCluster={isOpeningCluster}
            />
          )}
        </View>
      )}
      {/* Over the map: resizing it would start a new request. */}
      <View style={styles.overlay}>
        <SavedResultsBanner
          query={{
            data: hasMarkers ? { pins, clusters } : undefined,
            error: lastError,
            isRefetchError: lastError !== null,
          }}
        />
        {selection && (
          <View style={styles.sheetArea}>
            <SheetPanel
              onClose={clearSelection}
              bottomGap={sizes.mapAttribution}
            >
              {selection.cluster && (
                <ClusterPreview
                  cluster={selection.cluster}
                  savedReports={savedReports}
                />
              )}
              {selection.pinId !== undefined && (
                <View
                  onLayout={event =>
                    setPinPreviewHeight(event.nativeEvent.layout.height)
                  }
                >
                  <PinPreview reportId={selection.pinId} />
                </View>
              )}
            </SheetPanel>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  sheetArea: { flex: 1, marginTop: spacing.sm, pointerEvents: 'box-none' },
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
