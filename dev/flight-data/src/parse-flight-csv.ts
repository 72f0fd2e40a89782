import type { Fix } from '@windlayer/domain';
import { parse } from 'csv-parse/sync';

const COLUMNS = [
  'time_ms',
  'lat',
  'lon',
  'altitude_m',
  'horizontal_accuracy_m',
  'vertical_accuracy_m',
  'speed_mps',
  'course_deg',
] as const;

type Column = (typeof COLUMNS)[number];
type Row = Record<Column, string>;

/** Stricter than `Number`, which also reads hexadecimal and binary literals. */
const NUMBER_PATTERN = /^[+-]?((\d+\.?\d*|\.\d+)(e[+-]?\d+)?|NaN|Infinity)$/i;

function validateHeader(header: string[]): string[] {
  const names = header.map((name) => name.toLowerCase());
  const missingColumns = COLUMNS.filter((column) => !names.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `Header line "${header.join(',')}" is missing the columns ${missingColumns.join(', ')}`,
    );
  }
  return names;
}

function parseRow(row: Row, lineNumber: number): Fix {
  function parseCell(column: Column): number | null {
    const cell = row[column];
    if (cell === '') return null;
    if (!NUMBER_PATTERN.test(cell)) {
      throw new Error(
        `Line ${lineNumber}: ${column} value "${cell}" is not a number`,
      );
    }
    return Number(cell);
  }

  return {
    time: parseCell('time_ms') ?? NaN,
    lat: parseCell('lat') ?? NaN,
    lon: parseCell('lon') ?? NaN,
    altitudeM: parseCell('altitude_m'),
    horizontalAccuracyM: parseCell('horizontal_accuracy_m'),
    verticalAccuracyM: parseCell('vertical_accuracy_m'),
    speedMps: parseCell('speed_mps'),
    courseDeg: parseCell('course_deg'),
  };
}

/**
 * Reads one fix from each row. NaN and out-of-range values pass through for the
 * fix filter to drop. An empty cell is `null`, or NaN for the time and position.
 */
export function parseFlightCsv(text: string): Fix[] {
  const fixes = parse<Fix, Row>(text, {
    bom: true,
    columns: validateHeader,
    delimiter: [',', ';', '\t'],
    on_record: (row, { lines }) => parseRow(row, lines),
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  if (fixes.length === 0) {
    throw new Error(
      `The file has no data rows; expected the header ${COLUMNS.join(',')} and one fix per line`,
    );
  }
  return fixes;
}
