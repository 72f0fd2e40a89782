import { execFileSync } from 'node:child_process';

function runTool(command: string, args: string[], input: string): string {
  return execFileSync(command, args, {
    input,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function countPointsWithGpsbabel(gpx: string): number {
  const args = ['-t', '-i', 'gpx', '-f', '-', '-o', 'unicsv', '-F', '-'];
  const [, ...rows] = runTool('gpsbabel', args, gpx).trim().split('\n');
  return rows.length;
}

/** Validates `gpx` with xmllint, and has gpsbabel count its points. */
export function findGpxErrors(
  gpx: string,
  schemaPath: string,
  expectedPointCount: number,
): string[] {
  try {
    runTool(
      'xmllint',
      ['--noout', '--nonet', '--schema', schemaPath, '-'],
      gpx,
    );
    const pointCount = countPointsWithGpsbabel(gpx);
    return pointCount === expectedPointCount
      ? []
      : [`gpsbabel: expected ${expectedPointCount} points, got ${pointCount}`];
  } catch (error) {
    return [(error as Error).message];
  }
}
