import { XMLParser } from 'fast-xml-parser';
import { createClimb } from '../support/phone';
import {
  createDeferred,
  flushPromises,
  launchCapture,
  LEG,
} from './launch-app';

async function launchWithTrack(pointCount) {
  const app = await launchCapture();
  app.playLegs(...createClimb(pointCount));
  return app;
}

function readSharedAltitudesFt({ phone }) {
  const parser = new XMLParser({ isArray: (name) => name === 'trkpt' });
  const { gpx } = parser.parse(phone.fileExporter.sharedFiles[0].text, true);
  return gpx.trk.trkseg.trkpt.map(({ ele }) => Math.round(ele * 3.28084));
}

function listClimbAltitudesFt(pointCount) {
  return createClimb(pointCount).map(({ altitudeFt }) => altitudeFt);
}

describe('GPX export', () => {
  it('shares a file named after the start, with an e-mail draft', async () => {
    const app = await launchWithTrack(3);

    await app.exporter.exportFlight();

    expect(app.phone.fileExporter.sharedFiles).toMatchObject([
      {
        fileName: 'flight-20260614-0700.gpx',
        mimeType: 'application/gpx+xml',
        subject: 'Balloon flight 2026-06-14 07:00',
        message: expect.stringContaining('GPX'),
      },
    ]);
  });

  it('shares nothing while the track is empty', async () => {
    const app = await launchCapture();

    await app.exporter.exportFlight();

    expect(app.phone.fileExporter.sharedFiles).toEqual([]);
  });

  it('reports its progress on a long track', async () => {
    const app = await launchWithTrack(1000);
    const fractions = new Set();
    app.store.subscribe(() => fractions.add(app.getState().exportProgress));

    await app.exporter.exportFlight();

    expect([...fractions]).toEqual([0, 0.5, 1, null]);
  });

  it('holds the track as of the tap while capture goes on', async () => {
    const app = await launchWithTrack(501);

    const exportPromise = app.exporter.exportFlight();
    app.playLegs({ ...LEG, altitudeFt: 6010 });
    await exportPromise;

    expect(readSharedAltitudesFt(app)).toEqual(listClimbAltitudesFt(501));
    expect(app.getPointCount()).toBe(502);
  });

  it('includes the points that a write outage keeps in memory', async () => {
    const app = await launchWithTrack(3);
    app.phone.sqlDriver.setDiskFull(true);
    app.playLegs(...createClimb(6).slice(3));

    await app.exporter.exportFlight();

    expect(readSharedAltitudesFt(app)).toEqual(listClimbAltitudesFt(6));
  });

  it('includes no point of a flight that Start failed to clear', async () => {
    const app = await launchWithTrack(5);
    app.phone.sqlDriver.setDiskFull(true);
    app.capture.startCapture();
    app.playLegs({ ...LEG, altitudeFt: 3000 });

    await app.exporter.exportFlight();

    expect(readSharedAltitudesFt(app)).toEqual([3000]);
  });

  it('leaves no file and shares nothing when a write fails', async () => {
    const app = await launchWithTrack(20);
    app.phone.fileExporter.maxFileLength = 1000;

    await app.exporter.exportFlight();

    expect(app.phone.fileExporter.files.size).toBe(0);
    expect(app.phone.fileExporter.sharedFiles).toEqual([]);
    expect(app.getNoticeKinds()).toEqual(['exportFailed']);
  });

  it('works again after a failure', async () => {
    const app = await launchWithTrack(20);
    app.phone.fileExporter.maxFileLength = 0;
    await app.exporter.exportFlight();
    app.phone.fileExporter.maxFileLength = Infinity;

    await app.exporter.exportFlight();

    expect(readSharedAltitudesFt(app)).toHaveLength(20);
  });

  it('shares nothing when Start clears the flight meanwhile', async () => {
    const app = await launchWithTrack(3);

    const exportPromise = app.exporter.exportFlight();
    app.capture.startCapture();
    await exportPromise;

    expect(app.phone.fileExporter.files.size).toBe(0);
    expect(app.phone.fileExporter.sharedFiles).toEqual([]);
  });

  it('does not rewrite the file on a second tap while the share sheet opens', async () => {
    const app = await launchWithTrack(3);
    const { fileExporter } = app.phone;
    fileExporter.shareFile = () => createDeferred().promise;
    app.exporter.exportFlight();
    await flushPromises();
    const writeFile = jest.spyOn(fileExporter, 'writeFile');

    app.exporter.exportFlight();
    await flushPromises();

    expect(writeFile).not.toHaveBeenCalled();
  });

  it('raises a notice when the share sheet fails', async () => {
    const app = await launchWithTrack(3);
    app.phone.fileExporter.shareFile = () => Promise.reject(new Error());

    await app.exporter.exportFlight();

    expect(app.getNoticeKinds()).toEqual(['shareFailed']);
  });
});
