import { findMismatches } from './find-mismatches';
import { parseMarkdownTable } from './markdown-table';

const BIN = { altitudeFt: 1500, headingDeg: 45, speedMps: 6.04 };
const RESULT = {
  trackPointCount: 1200,
  bins: [BIN],
  queries: { hdgMin: BIN, hdgMax: BIN, spdMin: BIN, spdMax: BIN },
};
const README = `# Flights

| File | Track points | Bins | Speed+ (m/s) | Also expected |
|---|---|---|---|---|
| a.csv | 1,200 | 1 | 6.0 | Highest bin is 1,500 ft |
`;

function compareWithReadme(readme) {
  return findMismatches(RESULT, parseMarkdownTable(readme)[0], readme);
}

describe('findMismatches', () => {
  it('finds none in a table that matches', () => {
    expect(compareWithReadme(README)).toEqual([]);
  });

  it.each([
    ['1,200', '1,201', 'Track points: expected 1,201, got 1200'],
    ['| 1 |', '| 2 |', 'Bins: expected 2, got 1'],
    ['6.0', '6.1', 'Speed+: expected 6.1, got 6.0'],
    ['1,500', '1,501', 'Highest bin is 1,501 ft: expected 1,501, got 1500'],
    ['Track points', 'Points', 'Track points: expected undefined, got 1200'],
  ])('reports the change of %s to %s', (text, replacement, expected) => {
    expect(compareWithReadme(README.replace(text, replacement))).toEqual([
      expected,
    ]);
  });
});
