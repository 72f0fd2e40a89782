import { parseFlightCsv } from './parse-flight-csv';

const HEADER =
  'time_ms,lat,lon,altitude_m,horizontal_accuracy_m,vertical_accuracy_m,speed_mps,course_deg';
const ROW = '1780000000000,47.1,15.2,600,5,,3,90';
const FIX = {
  time: 1780000000000,
  lat: 47.1,
  lon: 15.2,
  altitudeM: 600,
  horizontalAccuracyM: 5,
  verticalAccuracyM: null,
  speedMps: 3,
  courseDeg: 90,
};
const CSV = `${HEADER}\n${ROW}\n`;

describe('parseFlightCsv', () => {
  it('reads a row as a fix, with null for an empty cell', () => {
    expect(parseFlightCsv(CSV)).toEqual([FIX]);
  });

  it.each([
    ['a byte order mark', `\uFEFF${CSV}`],
    ['CRLF line endings', CSV.replaceAll('\n', '\r\n')],
    ['blank lines', `\n${HEADER}\n\n${ROW}\n,,,,,,,\n`],
    ['spaces around cells', CSV.replaceAll(',', ' , ')],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['an upper-case header', CSV.toUpperCase()],
    ['an additional first column', `note,${HEADER}\nlaunch,${ROW}`],
  ])('reads the same fix from a file with %s', (_description, text) => {
    expect(parseFlightCsv(text)).toEqual([FIX]);
  });

  it.each([
    ['NaN', NaN],
    ['91', 91],
    ['', NaN],
  ])(
    'passes the latitude "%s" on to the fix filter as %d',
    (cell, expectedLat) => {
      expect(parseFlightCsv(CSV.replace('47.1', cell))[0].lat).toBe(
        expectedLat,
      );
    },
  );

  it('names the line, column and value of a cell that is not a number', () => {
    const text = `${CSV}\n${ROW.replace('600', '600 m')}`;

    expect(() => parseFlightCsv(text)).toThrow(
      'Line 4: altitude_m value "600 m" is not a number',
    );
  });

  it('names a missing column', () => {
    expect(() => parseFlightCsv(CSV.replace('lon', 'lng'))).toThrow(
      /missing the columns lon$/,
    );
  });

  it('names the line of a row with too few cells', () => {
    expect(() => parseFlightCsv(`${CSV}1780000002000,47.1`)).toThrow(/line 3/);
  });

  it.each(['', HEADER])('rejects a file without data rows', (text) => {
    expect(() => parseFlightCsv(text)).toThrow('no data rows');
  });
});
