import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../capture/temporary-directory';

const WORKSPACE_ROOT = join(__dirname, '../..');
const HEADER =
  'time_ms,lat,lon,altitude_m,horizontal_accuracy_m,vertical_accuracy_m,speed_mps,course_deg';

/** A directory with flight.csv, in which each row has its own altitude. */
function createFlightDirectory(rowCount, startTime = 1e12) {
  const directory = createTemporaryDirectory();
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `${startTime + index * 2000},51,-2,${100 + index},5,8,3,90`,
  );
  writeFileSync(join(directory, 'flight.csv'), [HEADER, ...rows].join('\n'));
  return directory;
}

function runReplay(directory, ...args) {
  return spawnSync(
    'npm',
    ['--prefix', WORKSPACE_ROOT, 'run', '--silent', 'replay', '--', ...args],
    { cwd: directory, encoding: 'utf8' },
  );
}

describe('the replay command', () => {
  it('prints one JSON object that is larger than a pipe’s buffer', () => {
    const { status, stdout } = runReplay(
      createFlightDirectory(3000),
      'flight.csv',
    );

    expect(status).toBe(0);
    expect(JSON.parse(stdout).bins).toHaveLength(3000);
  });

  it('writes the GPX file relative to the caller’s directory', () => {
    const directory = createFlightDirectory(3);

    runReplay(directory, 'flight.csv', '--gpx', 'out.gpx');

    const gpx = readFileSync(join(directory, 'out.gpx'), 'utf8');
    expect(gpx.match(/<trkpt /g)).toHaveLength(3);
  });

  it.each([
    ['missing.csv', /^Cannot read .*missing\.csv: ENOENT/],
    ['flight.csv --gpx missing/out.gpx', /^Cannot write .*out\.gpx: ENOENT/],
  ])('fails on "%s" and names the cause', (commandLine, expectedMessage) => {
    const result = runReplay(
      createFlightDirectory(3),
      ...commandLine.split(' '),
    );

    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(expectedMessage),
    });
  });

  it('rejects times in seconds instead of misreading them', () => {
    const { stderr } = runReplay(createFlightDirectory(3, 1e9), 'flight.csv');

    expect(stderr).toContain('time_ms value 1000000000 is in seconds');
  });
});
