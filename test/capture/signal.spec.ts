import { FixScript, playFix } from '@windlayer/stand-ins';
import { MINUTE_MS } from '../support/phone';
import { launchCapture, LEG } from './launch-app';

describe('the signal status', () => {
  it('turns to none 15 s after the last fix, and capture keeps running', async () => {
    const app = await launchCapture();
    app.playLegs(LEG);
    await app.advanceClock(14_000);
    expect(app.getState().live.signal).toBe('good');

    await app.advanceClock(1000);

    expect(app.getState().live).toMatchObject({ signal: 'none', sample: null });
    expect(app.getWatches()).toHaveLength(1);
  });

  it('turns to none 15 s after Start when no fix ever arrives', async () => {
    const app = await launchCapture();

    await app.advanceClock(15_000);

    expect(app.getState().live.signal).toBe('none');
  });

  it('is weak while only inaccurate fixes arrive', async () => {
    const app = await launchCapture();
    const script = new FixScript(() => app.clock.now());

    for (const leg of [LEG, LEG]) {
      playFix(app.phone, { ...script.createFix(leg), horizontalAccuracyM: 65 });
    }

    expect(app.getState().live.signal).toBe('weak');
  });

  it('recovers with the next valid fix', async () => {
    const app = await launchCapture();
    await app.advanceClock(MINUTE_MS);

    app.playLegs(LEG);

    expect(app.getState().live.signal).toBe('good');
  });

  it('is current on the return from a background with frozen timers', async () => {
    const app = await launchCapture({ backgroundOn: true });
    app.playLegs(LEG);
    await app.setAppState('background');
    app.phone.clock.areTimersFrozen = true;
    await app.advanceClock(MINUTE_MS);

    await app.setAppState('active');

    expect(app.getState().live).toMatchObject({ signal: 'none', sample: null });
  });

  it('shows no outage after Stop', async () => {
    const app = await launchCapture();
    await app.advanceClock(MINUTE_MS);

    app.capture.stopCapture();
    await app.advanceClock(MINUTE_MS);

    expect(app.getState().live.signal).toBe('good');
  });
});

describe('the reference time for ages', () => {
  it('is the latest sample’s time plus the time since it arrived', async () => {
    const app = await launchCapture();
    const gpsTime = app.clock.now() - 60 * MINUTE_MS;
    const fix = new FixScript(() => gpsTime).createFix(LEG);
    app.phone.locationSource.emitFix(fix);

    await app.advanceClock(5 * MINUTE_MS);

    expect(app.getState().live.referenceTime).toBe(fix.time + 5 * MINUTE_MS);
  });
});
