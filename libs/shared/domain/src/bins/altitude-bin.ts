import type { AcceptedSample } from '../capture/sample';
import type { Position } from '../geometry/position';
import type { Velocity } from '../geometry/velocity';
import { convertToFeet, roundToInteger } from '../units/units';

const MAX_HEADING_DEG = 359.9;

/** The most recent reading at one whole foot of altitude. */
export interface AltitudeBin extends Position, Velocity {
  altitudeFt: number;
  capturedAt: number;
}

export function createBin(sample: AcceptedSample): AltitudeBin {
  return {
    altitudeFt: roundToInteger(convertToFeet(sample.altitudeM, 'm')),
    headingDeg: Math.min(sample.velocity.headingDeg, MAX_HEADING_DEG),
    speedMps: sample.velocity.speedMps,
    capturedAt: sample.time,
    lat: sample.lat,
    lon: sample.lon,
  };
}
