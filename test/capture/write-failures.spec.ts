import { listBins } from '@windlayer/domain';
import { noticeDismissed } from '@windlayer/state';
import { createClimb, readStoredFlight, START_TIME } from '../support/phone';
import {
  createPhoneOnDisk,
  launchApp,
  launchCapture,
  LEG,
  relaunchApp,
} from './launch-app';
import { createTemporaryDirectory } from './temporary-directory';

describe('a full disk', () => {
  it('loses no fix when SQLite runs out of pages and later has free space', async () => {
    const phone = createPhoneOnDisk(createTemporaryDirectory());
    const app = await launchApp(phone);
    const [connection] = phone.sqlDriver.connections;
    const legs = createClimb(300);
    app.capture.startCapture();
    // SQLite raises the limit to the present size of the file.
    connection.execute({ sql: 'PRAGMA max_page_count = 1' });
    app.playLegs(...legs.slice(0, -1));
    expect(app.getNoticeKinds()).toEqual(['flightWriteFailed']);

    connection.execute({ sql: 'PRAGMA max_page_count = 100000' });
    app.playLegs(legs.at(-1));

    const { bins, points } = await readStoredFlight(phone);
    expect(bins).toMatchObject(legs);
    expect(points).toHaveLength(300);
    expect(app.getNoticeKinds()).toEqual(['flightWriteRecovered']);
    phone.sqlDriver.closeConnections();
  });

  it('keeps the values in memory', async () => {
    const app = await launchCapture();
    app.phone.sqlDriver.setDiskFull(true);

    app.playLegs(LEG);

    expect(listBins(app.getState().flight.binGroups)).toMatchObject([LEG]);
  });

  it('raises one notice for the whole outage', async () => {
    const app = await launchCapture();
    app.phone.sqlDriver.setDiskFull(true);
    app.playLegs(LEG);
    app.store.dispatch(noticeDismissed('flightWriteFailed'));

    app.playLegs(LEG, LEG);

    expect(app.getNoticeKinds()).toEqual([]);
  });

  it('is retried after Stop, when no further fix arrives', async () => {
    const app = await launchCapture();
    app.phone.sqlDriver.setDiskFull(true);
    app.playLegs(LEG);
    app.capture.stopCapture();

    app.phone.sqlDriver.setDiskFull(false);
    await app.advanceClock(5000);

    expect(await readStoredFlight(app.phone)).toMatchObject({
      session: { state: 'stopped' },
      points: [{ seq: 0 }],
    });
  });
});

describe.each(['altitude_bin', 'track_point', 'track_summary', 'session'])(
  'a failure at the table %s',
  (tableName) => {
    async function launchWithFailedStart() {
      const app = await launchCapture();
      app.playLegs(...createClimb(5));
      app.capture.stopCapture();
      const previousFlight = await readStoredFlight(app.phone);
      app.phone.sqlDriver.onBeforeWrite = ({ sql }) => {
        if (sql.includes(tableName)) throw new Error('disk I/O error');
      };
      app.capture.startCapture();
      app.playLegs({ ...LEG, altitudeFt: 3000 });
      return { app, previousFlight };
    }

    it('during Start’s clearing leaves the previous flight whole', async () => {
      const { app, previousFlight } = await launchWithFailedStart();

      const relaunched = await relaunchApp(app);

      expect(await readStoredFlight(app.phone)).toEqual(previousFlight);
      expect(relaunched.getSession().startedAt).toBe(START_TIME);
    });

    it('during Start’s clearing leaves only the new flight once writes work', async () => {
      const { app } = await launchWithFailedStart();

      app.phone.sqlDriver.setDiskFull(false);
      app.playLegs({ ...LEG, altitudeFt: 3010 });

      expect(await readStoredFlight(app.phone)).toMatchObject({
        session: app.getSession(),
        bins: [{ altitudeFt: 3000 }, { altitudeFt: 3010 }],
        points: [{ seq: 0 }, { seq: 1 }],
      });
    });
  },
);

describe('a failure between the bin and the point of one fix', () => {
  it('stores neither', async () => {
    const app = await launchCapture();
    app.phone.sqlDriver.onBeforeWrite = ({ sql }) => {
      if (sql.includes('track_point')) throw new Error('disk I/O error');
    };

    app.playLegs(LEG);

    expect(await readStoredFlight(app.phone)).toMatchObject({
      bins: [],
      points: [],
    });
  });
});
