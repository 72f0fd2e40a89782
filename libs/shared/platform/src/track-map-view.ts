import type { MapCamera, MapStyle, Position } from '@windlayer/domain';
import type { ComponentType, ReactElement } from 'react';

export interface MapShape {
  id: string;
  /** Empty while the shape is hidden. The array is replaced only when the shape changes. */
  vertices: readonly Position[];
  color: string;
}

export interface MapLine extends MapShape {
  width: number;
  /** The length of a dash and of a gap, in points. The default is a solid line. */
  dashLength?: number;
}

export interface MapMarker {
  id: string;
  /** `null` while the marker is hidden. */
  position: Position | null;
  /** Centred on `position`. It does not change while the view is mounted. */
  icon: ReactElement;
}

/** Listed from bottom to top. The IDs and their order never change. */
export interface MapOverlay {
  areas: readonly MapShape[];
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
}

export interface TrackMapViewProps {
  overlay: MapOverlay;
  camera: MapCamera;
  /** The covered edges of the view. The camera is centred between them. */
  padding: { top: number; bottom: number };
  mapStyle: MapStyle;
  /** Read once, on mounting. */
  isNight: boolean;
  /** The basemap is drawn. This may happen repeatedly, or never. */
  onLoad(): void;
  /** The pilot began to pan or pinch. A change of `camera` is not a gesture. */
  onGestureStart(): void;
  /** Where a gesture has moved the camera. */
  onCameraChange(camera: MapCamera): void;
  onLongPress(position: Position): void;
}

export type TrackMapView = ComponentType<TrackMapViewProps>;
