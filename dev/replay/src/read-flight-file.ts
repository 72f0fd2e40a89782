import { readFileSync } from 'node:fs';
import type { Fix } from '@windlayer/domain';
import { parseFlightCsv } from '@windlayer/flight-data';
import { runWithErrorContext } from './run-command';

/** Ten digits are the years 2001 to 2286 in seconds, but early 1970 in milliseconds. */
function isEpochSeconds(time: number): boolean {
  return time >= 1e9 && time < 1e10;
}

export function readFlightFile(path: string): Fix[] {
  return runWithErrorContext(`Cannot read ${path}`, () => {
    const fixes = parseFlightCsv(readFileSync(path, 'utf8'));
    const { time } = fixes[0]!;
    if (isEpochSeconds(time)) {
      throw new Error(
        `time_ms value ${time} is in seconds; expected milliseconds since the epoch`,
      );
    }
    return fixes;
  });
}
