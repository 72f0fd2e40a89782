import {
  extendFlight,
  IN_FLIGHT,
  playFlight,
  playLegs,
  type Scenario,
  setTarget,
} from './scenario';

/** Minute 50 of the flight, with a target at `bearingDeg` and `distanceM` from the balloon. */
function createTargetScenario(bearingDeg: number, distanceM: number): Scenario {
  return extendFlight(
    (context) => setTarget(context, bearingDeg, distanceM),
    ['Map'],
  );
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
  'map-exporting': extendFlight(
    ({ services: { fileExporter } }) => {
      // The second page of points is never written.
      const appendFile = fileExporter.appendFile.bind(fileExporter);
      let pageCount = 0;
      fileExporter.appendFile = (fileName, text) =>
        pageCount++ === 0
          ? appendFile(fileName, text)
          : new Promise(() => undefined);
    },
    ['Map', 'Export GPX'],
  ),
  'map-summary': {
    afterLaunch(context) {
      playFlight(context, 65);
      context.runtime.capture.stopCapture();
    },
    clicks: ['Map'],
  },
};
