import {
  convertFromFeet,
  type Fix,
  getDestination,
  type Position,
} from '@windlayer/domain';

export interface Leg {
  altitudeFt: number;
  headingDeg: number;
  speedMps: number;
  /** Time since the previous fix. The default is 10 s. */
  durationS?: number;
}

const LAUNCH_POSITION: Position = { lat: 47.1, lon: 15.2 };

/** Creates accurate fixes along a path that a balloon could fly. */
export class FixScript {
  private position = LAUNCH_POSITION;

  constructor(private readonly getTime: () => number) {}

  createFix({ altitudeFt, headingDeg, speedMps, durationS = 10 }: Leg): Fix {
    this.position = getDestination(
      this.position,
      headingDeg,
      speedMps * durationS,
    );
    return {
      ...this.position,
      time: this.getTime() + durationS * 1000,
      altitudeM: convertFromFeet(altitudeFt, 'm'),
      horizontalAccuracyM: 5,
      verticalAccuracyM: 8,
      speedMps,
      courseDeg: headingDeg,
    };
  }
}
