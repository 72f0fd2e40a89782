import { getDestination } from '@windlayer/domain';
import { selectSample } from '@windlayer/state';
import {
  IN_FLIGHT,
  playFlight,
  playLegs,
  type Scenario,
  type ScenarioContext,
} from './scenario';

function setTarget(
  { runtime }: ScenarioContext,
  bearingDeg: number,
  distanceM: number,
): void {
  const balloon = selectSample(runtime.store.getState())!;
  runtime.capture.setTarget(getDestination(balloon, bearingDeg, distanceM));
}

/** Minute 50 of the flight, with a target at `bearingDeg` and `distanceM` from the balloon. */
function createTargetScenario(bearingDeg: number, distanceM: number): Scenario {
  return {
    ...IN_FLIGHT,
    afterLaunch(context) {
      playFlight(context, 50);
      setTarget(context, bearingDeg, distanceM);
    },
    clicks: ['Map'],
  };
}

export const MAP_SCENARIOS: Record<string, Scenario> = {
  map: { ...IN_FLIGHT, clicks: ['Map'] },
  'map-empty': { clicks: ['Map'] },
  'map-aiming': { ...IN_FLIGHT, clicks: ['Map', 'Satellite', 'Set target'] },
  'map-target': createTargetScenario(356, 2900),
  'map-target-in-layer': createTargetScenario(25.5, 1400),
  'map-target-old-layer': {
    ...createTargetScenario(331, 12_400),
    settings: { lowerFt: 1500, upperFt: 2200 },
  },
  'map-target-out-of-reach': createTargetScenario(65, 2200),
  'map-target-passed': createTargetScenario(195, 900),
  'map-target-no-layers': {
    afterLaunch(context) {
      playFlight(context, 0.2);
      setTarget(context, 340, 3000);
    },
    clicks: ['Map'],
  },
  'map-target-no-gps': {
    ...IN_FLIGHT,
    afterLaunch(context) {
      playFlight(context, 50);
      setTarget(context, 356, 2900);
      context.player.setSignal(false);
      context.player.advanceBy(20_000);
    },
    clicks: ['Map'],
  },
  'map-target-longest-values': {
    afterLaunch(context) {
      playLegs(context, [
        { altitudeFt: 19_900, headingDeg: 288, speedMps: 45 },
        { altitudeFt: 1000, headingDeg: 248, speedMps: 30, durationS: 5400 },
      ]);
      setTarget(context, 338, 388_000);
    },
    clicks: ['Map'],
  },
  'map-summary': {
    afterLaunch(context) {
      playFlight(context, 65);
      context.runtime.capture.stopCapture();
    },
    clicks: ['Map'],
  },
};
