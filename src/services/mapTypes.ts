import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ReportCategory, ReportStatus } from '../api/generated';
import type { Bounds, Coordinates } from '../types/geo';

export type MapPin = Coordinates & {
  id: string;
  category: ReportCategory;
  status: ReportStatus;
  accessibilityLabel: string;
};

export type MapCluster = Coordinates & {
  id: string;
  /** The count as drawn on the marker, at most four characters. */
  label: string;
  accessibilityLabel: string;
};

/** `zoom` is the Web Mercator level: the world is 256 * 2^zoom points wide. */
export type MapCamera = { center: Coordinates; zoom: number };

export type MapViewport = MapCamera & { bounds: Bounds };

export type MapHandle = {
  moveCamera(camera: MapCamera): void;
};

export type MapViewProps = {
  ref?: Ref<MapHandle>;
  /** Read once, on mount. */
  initialCamera: MapCamera;
  /** A static map ignores gestures, so that it can sit in a scroll view. */
  isStatic?: boolean;
  pins?: MapPin[];
  selectedPinId?: string;
  clusters?: MapCluster[];
  devicePoint?: Coordinates;
  draggablePin?: Coordinates & { accuracyM: number | null };
  /** Called when the map is ready, and each time the camera stops. */
  onViewportChange?(viewport: MapViewport): void;
  /** Not called for a press on a pin or a cluster. */
  onMapPress?(point: Coordinates): void;
  onPinPress?(pinId: string): void;
  onClusterPress?(clusterId: string): void;
  onPinDragEnd?(point: Coordinates): void;
  style?: StyleProp<ViewStyle>;
};
