import { getDestination, type Settings } from '@windlayer/domain';
import { FixScript, type Leg, playFix } from '@windlayer/stand-ins';
import { type Runtime, selectSample } from '@windlayer/state';
import type { FlightPlayer } from '../flight-player';
import type { PreviewServices } from '../preview-services';

export interface ScenarioContext {
  services: PreviewServices;
  runtime: Runtime;
  player: FlightPlayer;
}

/** A named state, reached through the app's own code. */
export interface Scenario {
  settings?: Partial<Settings>;
  beforeLaunch?(services: PreviewServices): void | Promise<void>;
  afterLaunch?(context: ScenarioContext): void | Promise<void>;
  /** Accessible names of the controls to click, in order. */
  clicks?: string[];
  /** The accessible name of a gesture area to tap after the clicks, and the height of the tap from 0 (top) to 1. */
  tap?: { name: string; relativeY: number };
}

/** Starts a capture and plays the first `minutes` of the flight. */
export function playFlight(
  { runtime, player }: ScenarioContext,
  minutes: number,
): void {
  runtime.capture.startCapture();
  player.advanceBy(minutes * 60_000);
}

/** Starts a capture and plays one fix per leg. */
export function playLegs(
  { services, runtime }: ScenarioContext,
  legs: Leg[],
): void {
  const script = new FixScript(() => services.clock.now());
  runtime.capture.startCapture();
  for (const leg of legs) playFix(services, script.createFix(leg));
}

/** Minute 50 of the flight, with custom bounds. */
export const IN_FLIGHT: Scenario = {
  settings: { lowerFt: 1500, upperFt: 3600, centreFt: 3000 },
  afterLaunch: (context) => playFlight(context, 50),
};

/** Minute 50 of the flight, followed by `action`. */
export function extendFlight(
  action: (context: ScenarioContext) => void | Promise<void>,
  clicks: string[] = [],
): Scenario {
  return {
    ...IN_FLIGHT,
    afterLaunch: (context) => {
      playFlight(context, 50);
      return action(context);
    },
    clicks,
  };
}

export function setTarget(
  { runtime }: ScenarioContext,
  bearingDeg: number,
  distanceM: number,
): void {
  const balloon = selectSample(runtime.store.getState())!;
  runtime.capture.setTarget(getDestination(balloon, bearingDeg, distanceM));
}
