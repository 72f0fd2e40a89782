import { noticeDismissed } from '@windlayer/state';
import { MINUTE_MS } from '../support/phone';
import {
  createDeferred,
  flushPromises,
  launchCapture,
  LEG,
  relaunchApp,
} from './launch-app';

const ALWAYS = { status: 'granted', hasBackgroundPermission: true };
const WHEN_IN_USE = { status: 'granted', hasBackgroundPermission: false };

/** Makes the next call of `methodName` wait for the returned deferred. */
function deferNextCall(object, methodName) {
  const deferred = createDeferred();
  jest.spyOn(object, methodName).mockReturnValueOnce(deferred.promise);
  return deferred;
}

describe('the BG switch', () => {
  it('replaces the watch with one that allows the background', async () => {
    const app = await launchCapture();

    await app.access.setBackgroundMode(true);

    expect(app.getWatches()).toMatchObject([{ allowsBackground: true }]);
  });

  it('reverts with a notice when "always" is refused', async () => {
    const app = await launchCapture();
    app.phone.locationSource.grantsBackgroundPermission = false;

    await app.access.setBackgroundMode(true);

    expect(app.getState().settings.backgroundOn).toBe(false);
    expect(app.getNoticeKinds()).toEqual(['backgroundRefused']);
  });

  it('turns on when iOS reports a refusal while its prompt is still open', async () => {
    const app = await launchCapture();
    await app.setAppState('inactive');
    deferNextCall(
      app.phone.locationSource,
      'requestBackgroundPermission',
    ).resolve(WHEN_IN_USE);
    const request = app.access.setBackgroundMode(true);
    await flushPromises();

    await app.setAccess(ALWAYS);
    await app.setAppState('active');
    await request;

    expect(app.getState().settings.backgroundOn).toBe(true);
  });

  it('stays on when a check from before the grant answers late', async () => {
    const app = await launchCapture();
    const staleCheck = deferNextCall(app.phone.locationSource, 'getAccess');
    await app.setAppState('active');
    await app.access.setBackgroundMode(true);

    staleCheck.resolve(WHEN_IN_USE);
    await flushPromises();

    expect(app.getState().settings.backgroundOn).toBe(true);
  });

  it('turns off with a notice when "always" is lost in flight', async () => {
    const app = await launchCapture({ backgroundOn: true });

    await app.setAccess(WHEN_IN_USE);

    expect(app.getWatches()).toMatchObject([{ allowsBackground: false }]);
    expect(app.getNoticeKinds()).toEqual(['backgroundRevoked']);
  });

  it('turns off at launch when "always" was lost meanwhile', async () => {
    const app = await launchCapture({ backgroundOn: true });
    jest
      .spyOn(app.phone.locationSource, 'getAccess')
      .mockResolvedValue(WHEN_IN_USE);

    const relaunched = await relaunchApp(app);

    expect(relaunched.getState().settings.backgroundOn).toBe(false);
    expect(relaunched.getNoticeKinds()).toEqual(['backgroundRevoked']);
  });

  it('stays on while location is switched off', async () => {
    const app = await launchCapture({ backgroundOn: true });

    await app.setAccess({
      status: 'servicesOff',
      hasBackgroundPermission: false,
    });

    expect(app.getState().settings.backgroundOn).toBe(true);
  });
});

describe('a system prompt that puts the app in the background', () => {
  it('does not interrupt capture when it asks for permission', async () => {
    const app = await launchCapture();
    deferNextCall(app.phone.locationSource, 'requestBackgroundPermission');
    app.access.setBackgroundMode(true);

    await app.setAppState('background');
    app.playLegs(LEG);
    await app.setAppState('active');

    expect(app.getPointCount()).toBe(1);
    expect(app.getNoticeKinds()).toEqual([]);
  });

  it('does not interrupt capture when it is the share sheet', async () => {
    const app = await launchCapture();
    app.playLegs(LEG);
    deferNextCall(app.phone.fileExporter, 'shareFile');
    app.exporter.exportFlight();
    await flushPromises();

    await app.setAppState('background');
    app.playLegs(LEG);

    expect(app.getPointCount()).toBe(2);
  });

  it('does not interrupt capture after an overlapping request has ended', async () => {
    const app = await launchCapture();
    deferNextCall(app.phone.locationSource, 'requestBackgroundPermission');
    app.access.requestBackgroundPermission();
    await app.access.requestForegroundPermission();

    await app.setAppState('background');

    expect(app.getWatches()).toHaveLength(1);
  });

  it('pauses BG-OFF capture when it closes with the app still in the background', async () => {
    const app = await launchCapture();
    app.playLegs(LEG);
    const shareSheet = deferNextCall(app.phone.fileExporter, 'shareFile');
    app.exporter.exportFlight();
    await flushPromises();
    await app.setAppState('background');

    shareSheet.resolve();
    await flushPromises();

    expect(app.getWatches()).toEqual([]);
  });
});

describe.each(['approximate', 'servicesOff', 'denied', 'blocked'])(
  'location that turns %s in flight',
  (status) => {
    it('is reported, and the session keeps running', async () => {
      const app = await launchCapture();

      await app.setAccess({ status });

      expect(app.getState().device.status).toBe(status);
      expect(app.getSession().state).toBe('running');
    });

    it('is noticed when the watch only falls silent', async () => {
      const app = await launchCapture();
      app.playLegs(LEG);
      app.getWatches()[0].onAccessChange = () => undefined;
      await app.setAccess({ status });

      await app.advanceClock(20_000);

      expect(app.getState().device.status).toBe(status);
    });

    it('recovers with no lifecycle event once the cause is gone', async () => {
      const app = await launchCapture();
      await app.setAccess({ status });

      await app.setAccess({ status: 'granted' });
      await app.advanceClock(5000);
      app.playLegs(LEG);

      expect(app.getPointCount()).toBe(1);
    });
  },
);

describe('location that is switched off and on in the background', () => {
  it('keeps recording across a brief return to the foreground', async () => {
    const app = await launchCapture({ backgroundOn: true });
    await app.setAppState('background');
    await app.setAccess({ status: 'servicesOff' });
    // The phone reports the outage through the watch, but not its end.
    app.getWatches()[0].onAccessChange = () => undefined;
    await app.setAccess({ status: 'granted' });
    app.playLegs(LEG);
    await flushPromises();

    await app.setAppState('inactive');
    await app.setAppState('background');
    app.playLegs(LEG);

    expect(app.getPointCount()).toBe(2);
  });
});

describe('an access check that keeps failing', () => {
  it('raises one notice for the whole outage', async () => {
    const app = await launchCapture();
    jest
      .spyOn(app.phone.locationSource, 'getAccess')
      .mockRejectedValue(new Error('Activity is null'));
    await app.advanceClock(MINUTE_MS);
    expect(app.getNoticeKinds()).toEqual(['locationRequestFailed']);
    app.store.dispatch(noticeDismissed('locationRequestFailed'));

    await app.advanceClock(MINUTE_MS);

    expect(app.getNoticeKinds()).toEqual([]);
  });
});
