import { openFlightDatabase } from '@windlayer/data-access';
import {
  createFlightRecord,
  createSample,
  createSession,
  getElapsedMs,
  MAX_TRACK_POINT_COUNT,
} from '@windlayer/domain';
import { FixScript } from '@windlayer/stand-ins';
import {
  createClimb,
  createPhone,
  MINUTE_MS,
  readStoredFlight,
  START_TIME,
} from '../support/phone';
import { launchApp, launchCapture, LEG, relaunchApp } from './launch-app';

describe('Start and Stop', () => {
  it('stores each accepted fix at once', async () => {
    const app = await launchCapture();

    app.playLegs(LEG);

    const { bins, points } = await readStoredFlight(app.phone);
    expect(bins).toMatchObject([LEG]);
    expect(points).toMatchObject([{ seq: 0, speedMps: 5, courseDeg: 90 }]);
  });

  it('keeps one bin and both points for two fixes at one altitude', async () => {
    const app = await launchCapture();

    app.playLegs(LEG, { ...LEG, headingDeg: 100 });

    const { bins, points } = await readStoredFlight(app.phone);
    expect(bins).toMatchObject([{ headingDeg: 100 }]);
    expect(points).toHaveLength(2);
    expect(app.getState().flight.binCount).toBe(1);
  });

  it('clears the previous flight and its target on Start', async () => {
    const app = await launchCapture();
    app.playLegs(...createClimb(3));
    app.capture.setTarget({ lat: 47, lon: 15 });

    app.capture.startCapture();

    expect(await readStoredFlight(app.phone)).toMatchObject({
      session: { startedAt: app.clock.now(), target: null },
      bins: [],
      points: [],
    });
    expect(app.getState().flight.binCount).toBe(0);
  });

  it('freezes the elapsed time and ignores fixes after Stop', async () => {
    const app = await launchCapture();
    app.playLegs(LEG);

    app.capture.stopCapture();
    app.playLegs(LEG);

    expect(getElapsedMs(app.getSession(), app.clock.now())).toBe(10_000);
    expect(app.getPointCount()).toBe(1);
  });

  it('appends to the same flight when it is continued after Stop', async () => {
    const app = await launchCapture();
    app.playLegs(LEG);
    app.capture.stopCapture();

    app.capture.resumeCapture();
    app.playLegs(LEG);

    expect(await readStoredFlight(app.phone)).toMatchObject({
      session: { state: 'running', startedAt: START_TIME, stoppedAt: null },
      points: [{ seq: 0 }, { seq: 1 }],
    });
  });
});

describe('a relaunch', () => {
  it('continues a flight whose newest point is under 30 minutes old', async () => {
    const app = await launchCapture();
    await app.advanceClock(60 * MINUTE_MS);
    app.playLegs(...createClimb(3));

    const relaunched = await relaunchApp(app, 30 * MINUTE_MS - 1);
    relaunched.playLegs(LEG);

    expect(relaunched.getSession().startedAt).toBe(START_TIME);
    expect((await readStoredFlight(app.phone)).points).toHaveLength(4);
  });

  it('continues a recently started flight that has no point yet', async () => {
    const relaunched = await relaunchApp(await launchCapture(), MINUTE_MS);

    expect(relaunched.getWatches()).toHaveLength(1);
  });

  it('suspends a flight whose newest point is 30 minutes old', async () => {
    const app = await launchCapture();
    app.playLegs(LEG);

    const relaunched = await relaunchApp(app, 30 * MINUTE_MS);

    expect(relaunched.getWatches()).toEqual([]);
    expect((await readStoredFlight(app.phone)).session).toMatchObject({
      state: 'suspended',
      stoppedAt: START_TIME + 10_000,
    });
  });

  it('restores a stopped flight exactly', async () => {
    const app = await launchCapture();
    app.playLegs(...createClimb(300));
    app.capture.setTarget({ lat: 0, lon: 0 });
    app.capture.stopCapture();

    const relaunched = await relaunchApp(app, MINUTE_MS);
    relaunched.loadPolyline();

    expect(relaunched.getState().flight).toEqual(app.getState().flight);
  });

  it('waits for the foreground before it starts the watch', async () => {
    const phone = await createPhone();
    const { repository } = await openFlightDatabase(phone.sqlDriver, 0);
    repository.startFlight(createSession(START_TIME));
    phone.appLifecycle.setState('background');
    const app = await launchApp(phone);
    expect(app.getWatches()).toEqual([]);

    await app.setAppState('active');

    expect(app.getWatches()).toHaveLength(1);
  });
});

describe('the track point limit', () => {
  /** Relaunches a running flight whose summary counts `pointCount` points. */
  async function launchWithPointCount(pointCount) {
    const phone = await createPhone();
    const { repository } = await openFlightDatabase(phone.sqlDriver, 0);
    const fix = new FixScript(() => START_TIME - 10_000).createFix(LEG);
    const sample = createSample(fix, null, 2);
    const { summary } = createFlightRecord(sample, null);
    repository.startFlight(createSession(START_TIME));
    repository.saveRecord(
      createFlightRecord(sample, { ...summary, pointCount: pointCount - 1 }),
    );
    return launchApp(phone);
  }

  it('stops capture with a notice once the last point is stored', async () => {
    const app = await launchWithPointCount(MAX_TRACK_POINT_COUNT - 1);

    app.playLegs(LEG, LEG);

    const { flight } = await openFlightDatabase(app.phone.sqlDriver, 0);
    expect(flight.summary.pointCount).toBe(500_000);
    expect(flight.session.state).toBe('stopped');
    expect(app.getNoticeKinds()).toEqual(['trackLimitReached']);
  });

  it('holds when the process died between the last point and the Stop', async () => {
    const app = await launchWithPointCount(MAX_TRACK_POINT_COUNT);

    app.playLegs(LEG);

    expect(app.getPointCount()).toBe(MAX_TRACK_POINT_COUNT);
    expect(app.getSession().state).toBe('stopped');
  });

  it('leaves a full flight unchanged when the pilot tries to continue it', async () => {
    const app = await launchWithPointCount(MAX_TRACK_POINT_COUNT - 1);
    app.playLegs(LEG);
    const stoppedSession = app.getSession();
    await app.advanceClock(MINUTE_MS);

    app.capture.resumeCapture();

    expect(app.getSession()).toEqual(stoppedSession);
  });
});
