import { XMLParser } from 'fast-xml-parser';
import {
  createClimb,
  createPhone,
  seedFlight,
  START_TIME,
} from '../support/phone';
import { pressControl, renderApp, swipePager } from '../support/render-app';

it('shares a .gpx file that has the three points of the track with ele and time', async () => {
  const phone = await createPhone();
  await seedFlight(phone, createClimb(3));
  await renderApp(phone);
  await swipePager('left');

  await pressControl('Export GPX');

  const [{ fileName, text }] = phone.fileExporter.sharedFiles;
  const { trkpt } = new XMLParser().parse(text).gpx.trk.trkseg;
  expect(fileName).toBe('flight-20260614-0700.gpx');
  expect(
    trkpt.map(({ ele, time }) => [Math.round(ele), Date.parse(time)]),
  ).toEqual([
    [305, START_TIME + 10_000],
    [308, START_TIME + 20_000],
    [311, START_TIME + 30_000],
  ]);
});
