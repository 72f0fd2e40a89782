import { DATABASE_FILE_NAME, openFlightDatabase } from '@windlayer/data-access';
import {
  type AcceptedSample,
  createFlightRecord,
  createSample,
  createSession,
  MAX_TRACK_POINT_COUNT,
  type ValidFix,
} from '@windlayer/domain';
import { FixScript } from '@windlayer/stand-ins';
import { extendFlight, type Scenario } from './scenario';

function FailingMapView(): never {
  throw new Error('Simulated render error in TrackMapView');
}

export const FAILURE_SCENARIOS: Record<string, Scenario> = {
  'dialog-database-newer': {
    beforeLaunch: ({ sqlDriver }) => {
      sqlDriver
        .openDatabase(DATABASE_FILE_NAME)
        .execute({ sql: 'PRAGMA user_version = 1000' });
    },
  },
  'dialog-track-limit': {
    beforeLaunch: async ({ clock, sqlDriver }) => {
      const { repository } = await openFlightDatabase(sqlDriver, clock.now());
      const fix = new FixScript(() => clock.now()).createFix({
        altitudeFt: 1000,
        headingDeg: 90,
        speedMps: 5,
      });
      const record = createFlightRecord(
        createSample(fix as ValidFix, null, 1) as AcceptedSample,
        null,
      );
      repository.startFlight(createSession(clock.now()));
      repository.saveRecord({
        ...record,
        summary: { ...record.summary, pointCount: MAX_TRACK_POINT_COUNT },
      });
    },
    afterLaunch: ({ player }) => player.advanceBy(5000),
  },
  'toast-capture-paused': extendFlight(({ services, player }) => {
    services.appLifecycle.setState('background');
    player.advanceBy(4 * 60_000);
    services.appLifecycle.setState('active');
  }),
  'toast-export-failed': extendFlight(
    ({ runtime, services }) => {
      runtime.capture.stopCapture();
      services.fileExporter.maxFileLength = 0;
    },
    ['START', 'Export GPX first'],
  ),
  'render-failed': extendFlight(
    ({ services }) => {
      services.TrackMapView = FailingMapView;
    },
    ['Map'],
  ),
  'dialog-database-unreadable': {
    beforeLaunch: ({ sqlDriver }) =>
      sqlDriver.importFile(DATABASE_FILE_NAME, new Uint8Array(4096).fill(7)),
  },
  'toast-background-refused': {
    beforeLaunch: ({ locationSource }) => {
      locationSource.grantsBackgroundPermission = false;
    },
    clicks: ['BG-OFF'],
  },
  'toast-disk-full': extendFlight(({ services, player }) => {
    services.sqlDriver.setDiskFull(true);
    player.advanceBy(10_000);
  }),
  'launch-failed': {
    beforeLaunch: ({ sqlDriver }) => sqlDriver.setDiskFull(true),
  },
};
