import type { MapStyle, TrackPolyline } from '@windlayer/domain';
import type { ComponentType } from 'react';

export interface TrackMapViewProps {
  polyline: TrackPolyline;
  mapStyle: MapStyle;
}

export type TrackMapView = ComponentType<TrackMapViewProps>;
