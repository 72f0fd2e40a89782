import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readFlightFile } from '../read-flight-file';
import { replayFlight } from '../replay-flight';
import { resolveUserPath, runCommand } from '../run-command';
import { findGpxErrors } from './find-gpx-errors';
import { findMismatches } from './find-mismatches';
import { parseMarkdownTable } from './markdown-table';

const SUBDIRECTORIES = ['flights', 'inputs'];

/** Prints one line per file, and returns the number of files that failed. */
async function checkDirectory(
  directory: string,
  schemaPath: string,
): Promise<number> {
  const readme = readFileSync(join(directory, 'README.md'), 'utf8');
  const rows = parseMarkdownTable(readme);
  if (rows.length === 0) {
    throw new Error(`${directory}/README.md has no table of expected results`);
  }
  const fileNames = new Set([
    ...rows.map((row) => row.File ?? ''),
    ...readdirSync(directory).filter((name) => name.endsWith('.csv')),
  ]);

  let failureCount = 0;
  for (const fileName of fileNames) {
    const row = rows.find(({ File }) => File === fileName);
    const { result, exportGpx } = await replayFlight(
      readFlightFile(join(directory, fileName)),
    );
    const errors = [
      ...(row ? findMismatches(result, row, readme) : ['No row in README.md']),
      ...findGpxErrors(await exportGpx(), schemaPath, result.trackPointCount),
    ];
    console.log(
      `${errors.length > 0 ? 'FAIL' : 'PASS'} ${fileName}: ${result.trackPointCount} track points, ${result.bins.length} bins`,
    );
    for (const error of errors) console.log(`  ${error}`);
    if (errors.length > 0) failureCount++;
  }
  return failureCount;
}

runCommand(async (args) => {
  if (args.length !== 1) {
    throw new Error('Usage: npm run check:flights -- DIRECTORY');
  }
  const directory = resolveUserPath(args[0]!);
  let failureCount = 0;
  for (const subdirectory of SUBDIRECTORIES) {
    failureCount += await checkDirectory(
      join(directory, subdirectory),
      join(directory, 'gpx-1.1.xsd'),
    );
  }
  if (failureCount > 0) throw new Error(`Files that failed: ${failureCount}`);
});
