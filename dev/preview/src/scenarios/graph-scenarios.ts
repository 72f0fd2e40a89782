import type { Leg } from '@windlayer/stand-ins';
import { range } from 'd3-array';
import {
  IN_FLIGHT,
  playFlight,
  playLegs,
  type Scenario,
  setTarget,
} from './scenario';

/** One bin for every foot up to 20,000 ft, in a wind that veers and freshens with altitude. */
function createFullClimb(): Leg[] {
  return range(1, 20_001).map((altitudeFt) => ({
    altitudeFt,
    headingDeg:
      (300 +
        altitudeFt / 150 +
        20 * Math.sin(altitudeFt / 900) +
        8 * Math.sin(altitudeFt)) %
      360,
    speedMps: 3 + altitudeFt / 800 + Math.sin(altitudeFt * 7),
    durationS: 2,
  }));
}

/** Winds in every direction, with two gaps. The lowest layers are old. */
const SCATTERED_LEGS: Leg[] = [
  { altitudeFt: 19_000, headingDeg: 280, speedMps: 22 },
  { altitudeFt: 19_100, headingDeg: 300, speedMps: 24 },
  { altitudeFt: 19_600, headingDeg: 20, speedMps: 27, durationS: 1200 },
  { altitudeFt: 19_700, headingDeg: 60, speedMps: 30, durationS: 300 },
  { altitudeFt: 19_900, headingDeg: 130, speedMps: 29, durationS: 300 },
  { altitudeFt: 20_000, headingDeg: 170, speedMps: 28, durationS: 120 },
];

export const GRAPH_SCENARIOS: Record<string, Scenario> = {
  graph: { ...IN_FLIGHT, clicks: ['Graph'] },
  'graph-empty': { clicks: ['Graph'] },
  'graph-one-bin': {
    afterLaunch: (context) =>
      playLegs(context, [{ altitudeFt: 1000, headingDeg: 90, speedMps: 5 }]),
    clicks: ['Graph'],
  },
  'graph-20000-bins': {
    afterLaunch: (context) => playLegs(context, createFullClimb()),
    clicks: ['Graph'],
  },
  'graph-touched-speed': {
    ...IN_FLIGHT,
    clicks: ['Graph', 'Speed'],
    tap: { name: 'Graph of speed against altitude', relativeY: 0.65 },
  },
  'graph-stopped-outside-bounds': {
    settings: { lowerFt: 6000, upperFt: 9000 },
    afterLaunch: (context) => {
      playFlight(context, 66);
      context.runtime.capture.stopCapture();
    },
    clicks: ['Graph'],
  },
  'layers-target': {
    settings: { lowerFt: 2300, upperFt: 3600 },
    afterLaunch: (context) => {
      playFlight(context, 50);
      setTarget(context, 12, 3000);
    },
    clicks: ['Graph', 'Layers'],
  },
  'layers-gaps-all-directions': {
    afterLaunch: (context) => playLegs(context, SCATTERED_LEGS),
    clicks: ['Graph', 'Layers'],
  },
};
