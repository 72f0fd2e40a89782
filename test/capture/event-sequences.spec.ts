import { listBins } from '@windlayer/domain';
import fc from 'fast-check';
import { createPhone, MINUTE_MS, readStoredFlight } from '../support/phone';
import { flushPromises, launchApp, LEG } from './launch-app';

const EVENT_HANDLERS = {
  start: (app) => app.capture.startCapture(),
  stop: (app) => app.capture.stopCapture(),
  resume: (app) => app.capture.resumeCapture(),
  backgroundSwitch: ({ phone, access }, [isOn, isGranted]) => {
    phone.locationSource.grantsBackgroundPermission = isGranted;
    access.setBackgroundMode(isOn);
  },
  appState: ({ phone }, state) => phone.appLifecycle.setState(state),
  access: ({ phone }, [status, hasBackgroundPermission]) =>
    phone.locationSource.setAccess({ status, hasBackgroundPermission }),
  fix: (app, altitudeFt) => app.playLegs({ ...LEG, altitudeFt }),
  delay: ({ phone }, [durationMs, areTimersFrozen]) => {
    phone.clock.areTimersFrozen = areTimersFrozen;
    phone.clock.advanceBy(durationMs);
  },
  diskFull: ({ phone }, isFull) => phone.sqlDriver.setDiskFull(isFull),
};

const EVENT_VALUES = {
  backgroundSwitch: fc.tuple(fc.boolean(), fc.boolean()),
  appState: fc.constantFrom('active', 'inactive', 'background'),
  access: fc.tuple(
    fc.oneof(
      fc.constant('granted'),
      fc.constantFrom('approximate', 'denied', 'blocked', 'servicesOff'),
    ),
    fc.boolean(),
  ),
  fix: fc.integer({ min: 1000, max: 1005 }),
  delay: fc.tuple(fc.constantFrom(5000, 31 * MINUTE_MS), fc.boolean()),
  diskFull: fc.boolean(),
};

const eventSequences = fc.array(
  fc.oneof(
    ...Object.keys(EVENT_HANDLERS).map((name) =>
      fc.record({
        name: fc.constant(name),
        value: EVENT_VALUES[name] ?? fc.constant(null),
        // Otherwise the next event overtakes the promises of this one.
        isSettled: fc.boolean(),
      }),
    ),
  ),
  { maxLength: 50, size: 'max' },
);

/** `watchStarts` records the circumstances of every `startWatch` call. */
async function launchObservedApp() {
  const phone = await createPhone();
  const { locationSource, appLifecycle } = phone;
  const startWatch = locationSource.startWatch.bind(locationSource);
  const watchStarts = [];
  locationSource.startWatch = (watch) => {
    watchStarts.push({
      watchCount: locationSource.watches.size,
      appState: appLifecycle.getState(),
    });
    return startWatch(watch);
  };
  return { ...(await launchApp(phone)), watchStarts };
}

function checkEventSequences({ afterEvent, afterSequence }) {
  return fc.assert(
    fc.asyncProperty(eventSequences, async (events) => {
      const app = await launchObservedApp();
      for (const { name, value, isSettled } of events) {
        EVENT_HANDLERS[name](app, value);
        if (isSettled) await flushPromises();
        afterEvent?.(app);
      }
      await afterSequence?.(app);
    }),
    { seed: 1, numRuns: 60 },
  );
}

describe('after any sequence of events', () => {
  it('there is at most one watch, and none unless the session is running', () =>
    checkEventSequences({
      afterEvent(app) {
        const maxWatchCount = app.getSession().state === 'running' ? 1 : 0;
        expect(app.getWatches().length).toBeLessThanOrEqual(maxWatchCount);
      },
    }));

  it('no watch was started beside another or in the background', () =>
    checkEventSequences({
      afterSequence({ watchStarts }) {
        const invalidStarts = watchStarts.filter(
          ({ watchCount, appState }) =>
            watchCount > 0 || appState === 'background',
        );
        expect(invalidStarts).toEqual([]);
      },
    }));

  it('the screen is kept awake exactly while capture runs in the foreground', () =>
    checkEventSequences({
      afterEvent({ phone, getSession }) {
        expect(phone.screenWakeLock.isHeld).toBe(
          getSession().state === 'running' &&
            phone.appLifecycle.getState() !== 'background',
        );
      },
    }));

  it('a running session has its watch once the app is active with access', () =>
    checkEventSequences({
      async afterSequence(app) {
        await app.setAccess({ status: 'granted' });
        await app.setAppState('active');

        const { backgroundOn } = app.getState().settings;
        expect(app.getWatches()).toMatchObject(
          app.getSession().state === 'running'
            ? [{ allowsBackground: backgroundOn }]
            : [],
        );
      },
    }));

  it('the database equals the store once writes work', () =>
    checkEventSequences({
      async afterSequence(app) {
        app.phone.sqlDriver.setDiskFull(false);
        app.phone.clock.areTimersFrozen = false;
        await app.advanceClock(5000);

        const { session, binGroups, summary, polyline } = app.getState().flight;
        expect(await readStoredFlight(app.phone)).toEqual({
          session,
          bins: listBins(binGroups),
          summary,
          points: polyline.tail,
        });
      },
    }));
});
