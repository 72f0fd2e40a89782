import {
  convertToVector,
  convertToVelocity,
  getDestination,
  type Position,
  type Velocity,
} from '@windlayer/domain';

/** The envelope takes on a new wind with this time constant. */
const ENVELOPE_LAG_S = 12;
const LAG_FACTOR = 1 - Math.exp(-1 / ENVELOPE_LAG_S);

/** The true state of a simulated balloon, before any GPS error. */
export interface Balloon {
  position: Position;
  altitudeFt: number;
  velocity: Velocity;
}

export const AT_REST: Velocity = { headingDeg: 0, speedMps: 0 };
export const LAUNCH_POSITION: Position = { lat: 47.82, lon: 12.95 };

/** The state one second later, at `altitudeFt` in `wind`. */
export function advanceBalloon(
  balloon: Balloon,
  altitudeFt: number,
  wind: Velocity,
): Balloon {
  const current = convertToVector(balloon.velocity);
  const target = convertToVector(wind);
  const velocity = convertToVelocity({
    east: current.east + LAG_FACTOR * (target.east - current.east),
    north: current.north + LAG_FACTOR * (target.north - current.north),
  });
  return {
    position: getDestination(
      balloon.position,
      velocity.headingDeg,
      velocity.speedMps,
    ),
    altitudeFt,
    velocity,
  };
}
