import { normalizeDegrees, RADIANS_PER_DEGREE } from './angles';

export interface Velocity {
  /** Direction of travel in true degrees. */
  headingDeg: number;
  speedMps: number;
}

export interface Vector {
  east: number;
  north: number;
}

export function convertToVector({ headingDeg, speedMps }: Velocity): Vector {
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return {
    east: speedMps * Math.sin(headingRad),
    north: speedMps * Math.cos(headingRad),
  };
}

export function convertToVelocity({ east, north }: Vector): Velocity {
  return {
    headingDeg: normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE),
    speedMps: Math.hypot(east, north),
  };
}

/** Length of the vector difference between two velocities. */
export function getVelocityDifferenceMps(a: Velocity, b: Velocity): number {
  const vectorA = convertToVector(a);
  const vectorB = convertToVector(b);
  return Math.hypot(vectorA.east - vectorB.east, vectorA.north - vectorB.north);
}
