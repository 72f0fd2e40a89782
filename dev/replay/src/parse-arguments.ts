import { parseArgs } from 'node:util';
import {
  MAX_SAMPLE_INTERVAL_S,
  MIN_SAMPLE_INTERVAL_S,
} from '@windlayer/domain';
import type { ReplayOptions } from './replay-flight';
import { resolveUserPath } from './run-command';

const USAGE =
  'Usage: npm run --silent replay -- FILE.csv [--interval SECONDS] [--gpx OUTPUT_PATH] [--snapshot-interval SECONDS]';

interface ReplayArguments extends ReplayOptions {
  flightPath: string;
  gpxPath?: string;
}

function parseSampleInterval(text: string): number {
  const intervalS = Number(text);
  if (
    !Number.isInteger(intervalS) ||
    intervalS < MIN_SAMPLE_INTERVAL_S ||
    intervalS > MAX_SAMPLE_INTERVAL_S
  ) {
    throw new Error(
      `--interval must be an integer from ${MIN_SAMPLE_INTERVAL_S} to ${MAX_SAMPLE_INTERVAL_S}, got "${text}"`,
    );
  }
  return intervalS;
}

function parseSnapshotInterval(text: string): number {
  const intervalS = Number(text);
  if (!Number.isFinite(intervalS) || intervalS <= 0) {
    throw new Error(
      `--snapshot-interval must be a positive number, got "${text}"`,
    );
  }
  return intervalS;
}

function parseOptional<Value>(
  text: string | undefined,
  parseText: (text: string) => Value,
): Value | undefined {
  return text === undefined ? undefined : parseText(text);
}

export function parseArguments(args: string[]): ReplayArguments {
  try {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: {
        interval: { type: 'string' },
        gpx: { type: 'string' },
        'snapshot-interval': { type: 'string' },
      },
    });
    if (positionals.length !== 1) {
      throw new Error(`Expected 1 flight file, got ${positionals.length}`);
    }
    const flightPath = resolveUserPath(positionals[0]!);
    const gpxPath = parseOptional(values.gpx, resolveUserPath);
    if (gpxPath === flightPath) {
      throw new Error(`--gpx would overwrite the flight file ${flightPath}`);
    }
    return {
      flightPath,
      gpxPath,
      sampleIntervalS: parseOptional(values.interval, parseSampleInterval),
      snapshotIntervalS: parseOptional(
        values['snapshot-interval'],
        parseSnapshotInterval,
      ),
    };
  } catch (error) {
    throw new Error(`${(error as Error).message}\n${USAGE}`, { cause: error });
  }
}
