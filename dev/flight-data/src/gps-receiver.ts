import {
  convertFromFeet,
  convertToVector,
  convertToVelocity,
  type Fix,
  getDestination,
} from '@windlayer/domain';
import type { Balloon } from './balloon';
import { createCorrelatedNoise, type RandomSource } from './noise';

const POSITION_SIGMA_M = 2;
const ALTITUDE_SIGMA_M = 1.5;
const POSITION_TIME_CONSTANT_S = 120;
const VELOCITY_SIGMA_MPS = 0.08;
const VELOCITY_TIME_CONSTANT_S = 5;

/** Measures the balloon with correlated errors. Call the result once a second. */
export function createGpsReceiver(
  random: RandomSource,
): (balloon: Balloon, time: number) => Fix {
  const getEastErrorM = createCorrelatedNoise(
    random,
    POSITION_SIGMA_M,
    POSITION_TIME_CONSTANT_S,
  );
  const getNorthErrorM = createCorrelatedNoise(
    random,
    POSITION_SIGMA_M,
    POSITION_TIME_CONSTANT_S,
  );
  const getAltitudeErrorM = createCorrelatedNoise(
    random,
    ALTITUDE_SIGMA_M,
    POSITION_TIME_CONSTANT_S,
  );
  const getEastErrorMps = createCorrelatedNoise(
    random,
    VELOCITY_SIGMA_MPS,
    VELOCITY_TIME_CONSTANT_S,
  );
  const getNorthErrorMps = createCorrelatedNoise(
    random,
    VELOCITY_SIGMA_MPS,
    VELOCITY_TIME_CONSTANT_S,
  );

  return ({ position, altitudeFt, velocity }, time) => {
    const shiftedEast = getDestination(position, 90, getEastErrorM());
    const { east, north } = convertToVector(velocity);
    const { speedMps, headingDeg } = convertToVelocity({
      east: east + getEastErrorMps(),
      north: north + getNorthErrorMps(),
    });
    return {
      time,
      ...getDestination(shiftedEast, 0, getNorthErrorM()),
      altitudeM: convertFromFeet(altitudeFt, 'm') + getAltitudeErrorM(),
      horizontalAccuracyM: 5,
      verticalAccuracyM: 8,
      speedMps,
      courseDeg: headingDeg,
    };
  };
}
