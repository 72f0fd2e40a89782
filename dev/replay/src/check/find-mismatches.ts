import { formatHeading } from '@windlayer/domain';
import type { ReplayResult } from '../replay-flight';
import type { TableRow } from './markdown-table';

/** A figure that the README states in prose. The pattern captures its value. */
interface ProseFigure {
  pattern: RegExp;
  getValues(result: ReplayResult): (string | number | undefined)[];
}

const NOTE_FIGURES: ProseFigure[] = [
  {
    pattern: /Highest bin is ([\d,]+) ft/,
    getValues: ({ bins }) => [bins.at(-1)?.altitudeFt],
  },
  {
    pattern: /Lowest bin is ([\d,]+) ft/,
    getValues: ({ bins }) => [bins[0]?.altitudeFt],
  },
  {
    pattern: /Every heading is (\d+°)/,
    getValues: ({ bins }) => bins.map((bin) => formatHeading(bin.headingDeg)),
  },
  {
    pattern: /Heading− shows (\d+°)/,
    getValues: ({ queries }) => [
      formatHeading(queries.hdgMin?.headingDeg ?? NaN),
    ],
  },
  {
    pattern: /Heading\+ is ([\d.]+)°/,
    getValues: ({ queries }) => [queries.hdgMax?.headingDeg.toFixed(1)],
  },
];

const COMMON_MAX_SPEED_PATTERN = /Speed\+ is ([\d.]+) m\/s for every file/;

function compareFigure(
  name: string,
  expected: string | undefined,
  actual: string | number | undefined,
): string[] {
  return expected?.replaceAll(',', '') === String(actual)
    ? []
    : [`${name}: expected ${expected}, got ${actual}`];
}

/** Compares `result` with its `row` of the table in `readme`. Figures must be equal. */
export function findMismatches(
  result: ReplayResult,
  row: TableRow,
  readme: string,
): string[] {
  const noteMismatches = NOTE_FIGURES.flatMap(({ pattern, getValues }) => {
    const match = row['Also expected']?.match(pattern);
    if (!match) return [];
    return [...new Set(getValues(result))].flatMap((value) =>
      compareFigure(match[0], match[1], value),
    );
  });
  return [
    ...compareFigure(
      'Track points',
      row['Track points'],
      result.trackPointCount,
    ),
    ...(row.Bins ? compareFigure('Bins', row.Bins, result.bins.length) : []),
    ...compareFigure(
      'Speed+',
      row['Speed+ (m/s)'] ?? readme.match(COMMON_MAX_SPEED_PATTERN)?.[1],
      result.queries.spdMax?.speedMps.toFixed(1),
    ),
    ...noteMismatches,
  ];
}
