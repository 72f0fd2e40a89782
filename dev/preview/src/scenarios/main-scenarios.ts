import type { LocationStatus } from '@windlayer/platform';
import { FixScript, playFix } from '@windlayer/stand-ins';
import {
  extendFlight,
  IN_FLIGHT,
  playFlight,
  playLegs,
  type Scenario,
  setTarget,
} from './scenario';

function createAccessScenario(status: LocationStatus): Scenario {
  return {
    beforeLaunch: ({ locationSource }) => locationSource.setAccess({ status }),
  };
}

export const MAIN_SCENARIOS: Record<string, Scenario> = {
  main: extendFlight(
    ({ runtime }) => runtime.access.setBackgroundMode(true),
    ['Speed+'],
  ),
  'main-idle': {},
  'main-waiting': { settings: { bandSize: 1 }, clicks: ['START', 'Heading+'] },
  'main-permission-refused': createAccessScenario('blocked'),
  'main-location-approximate': createAccessScenario('approximate'),
  'main-location-off': createAccessScenario('servicesOff'),
  'main-not-flown': { ...IN_FLIGHT, settings: { centreFt: 6000 } },
  'main-band-1': { ...IN_FLIGHT, clicks: ['Band 1 ft'] },
  'main-old-data': {
    ...IN_FLIGHT,
    settings: { centreFt: 1400 },
    clicks: ['Heading−'],
  },
  'main-variable': {
    afterLaunch: (context) =>
      playLegs(context, [
        { altitudeFt: 980, headingDeg: 80, speedMps: 2 },
        { altitudeFt: 1020, headingDeg: 262, speedMps: 2 },
        { altitudeFt: 1030, headingDeg: 0, speedMps: 0.1 },
      ]),
  },
  'main-longest-values': {
    settings: { lowerFt: 19_900, centreFt: 19_950 },
    afterLaunch: (context) => {
      playLegs(context, [
        { altitudeFt: 20_000, headingDeg: 20, speedMps: 30, durationS: 37_000 },
        { altitudeFt: 19_900, headingDeg: 288, speedMps: 30, durationS: 40 },
        { altitudeFt: 19_980, headingDeg: 300, speedMps: 30, durationS: 4 },
      ]);
    },
    clicks: ['Heading+'],
  },
  'main-target': extendFlight((context) => setTarget(context, 350, 3000)),
  'main-no-gps': extendFlight(({ services }) =>
    services.clock.advanceBy(20_000),
  ),
  'main-weak-gps': extendFlight(({ services }) => {
    const script = new FixScript(() => services.clock.now());
    const leg = { altitudeFt: 2500, headingDeg: 0, speedMps: 3 };
    playFix(services, { ...script.createFix(leg), horizontalAccuracyM: 120 });
    playFix(services, { ...script.createFix(leg), horizontalAccuracyM: 120 });
  }),
  'main-suspended': extendFlight(async ({ runtime, services }) => {
    await runtime.access.setBackgroundMode(true);
    services.appLifecycle.setState('background');
    services.clock.advanceBy(31 * 60_000);
    services.appLifecycle.setState('active');
  }),
  'main-landed': {
    ...IN_FLIGHT,
    afterLaunch: (context) => playFlight(context, 71),
  },
  'dialog-stop': { ...IN_FLIGHT, clicks: ['RUNNING'] },
  'dialog-start': extendFlight(
    ({ runtime }) => runtime.capture.stopCapture(),
    ['START'],
  ),
};
