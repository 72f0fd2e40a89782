import { readFileSync } from 'node:fs';
import type { Fix } from '@windlayer/domain';
import { parseFlightCsv } from '@windlayer/flight-data';
import { runWithErrorContext } from './run-command';

export function readFlightFile(path: string): Fix[] {
  return runWithErrorContext(`Cannot read ${path}`, () =>
    parseFlightCsv(readFileSync(path, 'utf8')),
  );
}
