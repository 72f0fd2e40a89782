import { FixScript, playFix } from '@windlayer/stand-ins';
import { MINUTE_MS, readStoredFlight } from '../support/phone';
import { launchCapture, LEG } from './launch-app';

describe.each([
  ['running', false],
  ['frozen', true],
])('BG-ON with timers %s', (_description, areTimersFrozen) => {
  async function launchInBackground() {
    const app = await launchCapture({ backgroundOn: true });
    app.playLegs(LEG);
    await app.setAppState('background');
    app.phone.clock.areTimersFrozen = areTimersFrozen;
    return app;
  }

  /** Plays a calm fix `distanceM` north of the last sample, 20 minutes later. */
  function playCalmFix(app, distanceM) {
    const { lat, lon } = app.getState().live.sample;
    const fix = new FixScript(() => app.clock.now()).createFix({
      ...LEG,
      speedMps: 0,
      durationS: 20 * 60,
    });
    playFix(app.phone, { ...fix, lat: lat + distanceM / 111_195, lon });
  }

  async function getStateOnReturn(app, delayMs) {
    await app.advanceClock(delayMs);
    await app.setAppState('active');
    return app.getSession().state;
  }

  it('stores fixes in the background', async () => {
    const app = await launchInBackground();

    app.playLegs(LEG, LEG);

    expect((await readStoredFlight(app.phone)).points).toHaveLength(3);
  });

  it('is still running, with no notice, just under 30 minutes without a fix', async () => {
    const app = await launchInBackground();

    expect(await getStateOnReturn(app, 30 * MINUTE_MS - 1)).toBe('running');
    expect(app.getNoticeKinds()).toEqual([]);
  });

  it('is suspended after 30 minutes without a fix', async () => {
    const app = await launchInBackground();

    expect(await getStateOnReturn(app, 30 * MINUTE_MS)).toBe('suspended');
    expect(app.getWatches()).toEqual([]);
  });

  it('dates the suspension at its timeout, however late it is noticed', async () => {
    const app = await launchInBackground();
    const expectedTime = app.clock.now() + 30 * MINUTE_MS;

    await getStateOnReturn(app, 50 * MINUTE_MS);

    const { session } = await readStoredFlight(app.phone);
    expect(session.stoppedAt).toBe(expectedTime);
  });

  it('does not apply a fix that arrives after the timeout', async () => {
    const app = await launchInBackground();

    app.playLegs({ ...LEG, durationS: 31 * 60 });

    expect(app.getPointCount()).toBe(1);
    expect(app.getWatches()).toEqual([]);
  });

  it('restarts the timeout at an accepted fix', async () => {
    const app = await launchInBackground();

    app.playLegs({ ...LEG, durationS: 20 * 60 });

    expect(await getStateOnReturn(app, 20 * MINUTE_MS)).toBe('running');
  });

  it.each([
    [21, 'running'],
    [19, 'suspended'],
  ])('with a drift of %d m in calm air is %s', async (distanceM, expected) => {
    const app = await launchInBackground();

    playCalmFix(app, distanceM);

    expect(await getStateOnReturn(app, 20 * MINUTE_MS)).toBe(expected);
  });

  it('keeps the data on Resume', async () => {
    const app = await launchInBackground();
    await getStateOnReturn(app, 30 * MINUTE_MS);

    app.capture.resumeCapture();
    app.playLegs(LEG);

    expect(app.getPointCount()).toBe(2);
  });
});

describe('suspension', () => {
  it('releases the watch in the background when the timer fires', async () => {
    const app = await launchCapture({ backgroundOn: true });
    await app.setAppState('background');

    await app.advanceClock(30 * MINUTE_MS);

    expect(app.getWatches()).toEqual([]);
  });

  it('never applies in the foreground', async () => {
    const app = await launchCapture({ backgroundOn: true });

    await app.advanceClock(60 * MINUTE_MS);

    expect(app.getSession().state).toBe('running');
  });
});

describe('BG-OFF', () => {
  it('stops updates in the background and resumes them on return', async () => {
    const app = await launchCapture();
    await app.setAppState('background');
    expect(app.getWatches()).toEqual([]);
    await app.advanceClock(60 * MINUTE_MS);

    await app.setAppState('active');
    app.playLegs(LEG);

    expect(app.getPointCount()).toBe(1);
  });

  it('reports how long capture was paused', async () => {
    const app = await launchCapture();
    await app.setAppState('background');
    await app.advanceClock(3 * MINUTE_MS);

    await app.setAppState('inactive');
    await app.setAppState('active');

    expect(app.getState().notices).toEqual([
      { kind: 'capturePaused', durationMs: 3 * MINUTE_MS },
    ]);
  });

  it('keeps the same watch while the app is inactive', async () => {
    const app = await launchCapture();
    const [watch] = app.getWatches();

    await app.setAppState('inactive');

    expect(app.getWatches()[0]).toBe(watch);
  });
});

describe('the screen wake lock', () => {
  it('is held from Start to Stop', async () => {
    const app = await launchCapture();
    expect(app.phone.screenWakeLock.isHeld).toBe(true);

    app.capture.stopCapture();

    expect(app.phone.screenWakeLock.isHeld).toBe(false);
  });

  it('is released for the time in the background', async () => {
    const app = await launchCapture({ backgroundOn: true });

    await app.setAppState('background');
    expect(app.phone.screenWakeLock.isHeld).toBe(false);

    await app.setAppState('active');
    expect(app.phone.screenWakeLock.isHeld).toBe(true);
  });
});
