import { writeFileSync } from 'node:fs';
import { parseArguments } from './parse-arguments';
import { readFlightFile } from './read-flight-file';
import { replayFlight } from './replay-flight';
import { runCommand, runWithErrorContext } from './run-command';

runCommand(async (args) => {
  const { flightPath, gpxPath, ...options } = parseArguments(args);
  const replay = await replayFlight(readFlightFile(flightPath), options);
  if (gpxPath) {
    const gpx = await replay.exportGpx();
    runWithErrorContext(`Cannot write ${gpxPath}`, () =>
      writeFileSync(gpxPath, gpx),
    );
  }
  process.stdout.write(`${JSON.stringify(replay.result)}\n`);
});
