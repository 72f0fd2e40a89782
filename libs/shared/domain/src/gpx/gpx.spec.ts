import fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';
import {
  formatGpxFileName,
  formatGpxHeader,
  formatGpxPoints,
  GPX_FOOTER,
} from './gpx';

const POINT = {
  lat: 51.44,
  lon: -2.64,
  altitudeM: 304.8,
  time: Date.UTC(2026, 5, 14, 5, 0, 10),
};
/** A plain decimal that is not a negative zero. */
const DECIMAL_PATTERN = /^(?!-0\.0+$)-?\d+\.\d+$/;

function formatAndParse(point) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
  });
  const text =
    formatGpxHeader(POINT.time) + formatGpxPoints([point]) + GPX_FOOTER;
  return parser.parse(text, true).gpx;
}

describe('the GPX file', () => {
  it('is named after the start in local time', () => {
    expect(formatGpxFileName(new Date(2026, 0, 2, 18, 4, 59).getTime())).toBe(
      'flight-20260102-1804.gpx',
    );
  });

  it('is GPX 1.1 with the elevation in metres and the time in UTC', () => {
    expect(formatAndParse(POINT)).toMatchObject({
      version: '1.1',
      xmlns: 'http://www.topografix.com/GPX/1/1',
      trk: {
        trkseg: {
          trkpt: {
            lat: '51.4400000',
            lon: '-2.6400000',
            ele: '304.80',
            time: '2026-06-14T05:00:10.000Z',
          },
        },
      },
    });
  });

  it('holds plain decimals, with the longitude in [-180, 180)', () => {
    const coordinates = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
      altitudeM: fc.double({ min: -500, max: 20_000, noNaN: true }),
    });
    const property = fc.property(coordinates, (changes) => {
      const { lat, lon, ele } = formatAndParse({ ...POINT, ...changes }).trk
        .trkseg.trkpt;

      for (const text of [lat, lon, ele]) expect(text).toMatch(DECIMAL_PATTERN);
      expect(Number(lon)).toBeGreaterThanOrEqual(-180);
      expect(Number(lon)).toBeLessThan(180);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
