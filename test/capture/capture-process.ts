// Run as a child process: captures until it is killed, and prints the track
// point count after each commit. Arguments: DIRECTORY START_TIME.
import { writeSync } from 'node:fs';
import { createPhoneOnDisk, launchApp, LEG } from './launch-app';

async function captureFixes(directory, startTime) {
  const phone = createPhoneOnDisk(directory);
  phone.clock.setTime(startTime);
  const app = await launchApp(phone);
  if (app.getSession().state === 'idle') app.capture.startCapture();
  while (app.getSession().state === 'running') {
    const seq = app.getPointCount();
    // The altitudes repeat, so that commits also replace bins.
    const altitudeFt = 1000 + (seq % 97);
    app.playLegs({ ...LEG, altitudeFt, headingDeg: seq % 360 });
    writeSync(1, `${app.getPointCount()}\n`);
  }
}

captureFixes(process.argv[2], Number(process.argv[3]));
