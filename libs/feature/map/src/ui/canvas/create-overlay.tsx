import type { MapOverlay } from '@windlayer/platform';
import type { AppTheme } from '@windlayer/theme';
import type { MapGeometry } from '../../feature/useMapGeometry';
import { MarkerIcon } from './MarkerIcon';

/** Hexadecimal alpha. The fresh sector lies on the whole one, so that its part is the stronger. */
const SECTOR_ALPHA = '26';
const FRESH_SECTOR_ALPHA = '38';

const MARKERS = (
  ['launch', 'target', 'lastKnownPosition', 'balloon'] as const
).map((id) => ({ id, icon: <MarkerIcon kind={id} /> }));

/** Styles the geometry for either view. Satellite imagery is dark by day too. */
export function createOverlay(
  geometry: MapGeometry,
  { metrics, palette }: AppTheme,
  isOnImagery: boolean,
): MapOverlay {
  const [trackColor, courseColor, targetColor, sectorColor] = isOnImagery
    ? [palette.white, palette.balloon, palette.targetOnSheet, palette.white]
    : [palette.panelText, palette.balloonLine, palette.target, palette.accent];
  const width = 4 * metrics.scale;
  const areas = [
    { id: 'sector', color: sectorColor + SECTOR_ALPHA },
    { id: 'freshSector', color: sectorColor + FRESH_SECTOR_ALPHA },
  ] as const;
  const lines = [
    { id: 'trackHistory', color: trackColor, width },
    { id: 'trackTail', color: trackColor, width },
    { id: 'targetLine', color: targetColor, width: width - 1, dashLength: 7 },
    { id: 'courseLine', color: courseColor, width },
  ] as const;
  return {
    areas: areas.map((area) => ({ ...area, vertices: geometry[area.id] })),
    lines: lines.map((line) => ({ ...line, vertices: geometry[line.id] })),
    markers: MARKERS.map((marker) => ({
      ...marker,
      position: geometry[marker.id],
    })),
  };
}
