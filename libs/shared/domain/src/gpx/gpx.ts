import { format } from 'date-fns/format';
import type { TrackPoint } from '../track/track-point';

export const GPX_MIME_TYPE = 'application/gpx+xml';
export const GPX_FOOTER = '</trkseg>\n</trk>\n</gpx>\n';

/** Seven decimals resolve about 1 cm. */
const COORDINATE_SCALE = 1e7;

/** flight-YYYYMMDD-HHmm.gpx, in local time. */
export function formatGpxFileName(startedAt: number): string {
  return `flight-${format(startedAt, 'yyyyMMdd-HHmm')}.gpx`;
}

export function formatFlightTitle(startedAt: number): string {
  return `Balloon flight ${format(startedAt, 'yyyy-MM-dd HH:mm')}`;
}

export function formatGpxHeader(startedAt: number): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Windlayer" xmlns="http://www.topografix.com/GPX/1/1">
<metadata><time>${new Date(startedAt).toISOString()}</time></metadata>
<trk>
<name>${formatFlightTitle(startedAt)}</name>
<trkseg>
`;
}

/** Rounding first keeps toFixed from writing "-0.0" and lets 180° wrap to -180°. */
function formatTrackPoint({ lat, lon, altitudeM, time }: TrackPoint): string {
  const roundedLat = Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE;
  const roundedLon = Math.round(lon * COORDINATE_SCALE) / COORDINATE_SCALE;
  const wrappedLon = roundedLon === 180 ? -180 : roundedLon;
  const elevation = Math.round(altitudeM * 100) / 100;
  return `<trkpt lat="${roundedLat.toFixed(7)}" lon="${wrappedLon.toFixed(7)}"><ele>${elevation.toFixed(2)}</ele><time>${new Date(time).toISOString()}</time></trkpt>\n`;
}

export function formatGpxPoints(points: readonly TrackPoint[]): string {
  return points.map(formatTrackPoint).join('');
}
