import { getMetresPerPoint, type Position } from '@windlayer/domain';
import type { MapLine, MapShape, TrackMapViewProps } from '@windlayer/platform';
import { memo, type ReactElement, useState } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { type LatLng, Marker, Polygon, Polyline } from 'react-native-maps';

/** At the edge of the world, because iOS ignores a marker's initial opacity of 0. */
const HIDDEN_COORDINATE: LatLng = { latitude: -85, longitude: 0 };
/** Draws nothing. iOS ignores an empty array and keeps the previous path. */
const COLLAPSED_PATH = Array<LatLng>(3).fill(HIDDEN_COORDINATE);
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

export function convertToLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function convertToPath(vertices: readonly Position[]): LatLng[] {
  return vertices.length < 2 ? COLLAPSED_PATH : vertices.map(convertToLatLng);
}

/** iOS redraws a polygon only if its vertex count changes, so the first vertex repeats when needed. */
function AreaPolygon({
  vertices,
  color,
  zIndex,
}: MapShape & { zIndex: number }): ReactElement {
  const [drawn, setDrawn] = useState({
    vertices,
    path: convertToPath(vertices),
  });
  if (drawn.vertices !== vertices) {
    const path = convertToPath(vertices);
    const hasSameCount = path.length === drawn.path.length;
    setDrawn({ vertices, path: hasSameCount ? [...path, path[0]!] : path });
  }
  return (
    <Polygon
      coordinates={drawn.path}
      fillColor={color}
      strokeColor="transparent"
      zIndex={zIndex}
    />
  );
}

/** Memoized, because each update rebuilds the whole native path. */
const LinePolyline = memo(function LinePolyline({
  vertices,
  color,
  width,
  dashLength,
  zIndex,
}: MapLine & { zIndex: number }): ReactElement {
  return (
    <Polyline
      coordinates={convertToPath(vertices)}
      strokeColor={color}
      strokeWidth={width}
      // A round cap turns Android's dashes into dots.
      lineCap="butt"
      lineDashPattern={dashLength ? [dashLength, dashLength] : undefined}
      zIndex={zIndex}
    />
  );
});

/**
 * A hidden shape or marker stays mounted. On Android, a child that is inserted
 * before another one overwrites that one's entry, which can then never be removed.
 */
export function GoogleOverlay({
  overlay: { areas, lines, markers },
  camera,
  isLoaded,
}: Pick<TrackMapViewProps, 'overlay' | 'camera'> & {
  isLoaded: boolean;
}): ReactElement {
  // iOS measures dashes in metres, and Android in pixels.
  const dashUnitsPerPoint =
    Platform.OS === 'ios' ? getMetresPerPoint(camera) : PixelRatio.get();
  return (
    <>
      {areas.map((area, index) => (
        <AreaPolygon key={area.id} {...area} zIndex={index} />
      ))}
      {lines.map((line, index) => (
        <LinePolyline
          key={line.id}
          {...line}
          dashLength={line.dashLength && line.dashLength * dashUnitsPerPoint}
          zIndex={areas.length + index}
        />
      ))}
      {markers.map(({ id, position, icon }, index) => (
        <Marker
          key={id}
          coordinate={position ? convertToLatLng(position) : HIDDEN_COORDINATE}
          opacity={position ? 1 : 0}
          anchor={CENTRE_ANCHOR}
          // An icon is a snapshot, which is blank if it precedes the first layout.
          tracksViewChanges={!isLoaded}
          zIndex={index}
        >
          {icon}
        </Marker>
      ))}
    </>
  );
}
