import { groupBins } from '@windlayer/domain';
import {
  getAltitudeRange,
  getHeadingRange,
  getSpeedRange,
} from './axis-ranges';

function createGroups(field, values) {
  return groupBins(
    values.map((value, index) => ({
      altitudeFt: index,
      headingDeg: 90,
      speedMps: 5,
      [field]: value,
    })),
  );
}

describe('getHeadingRange', () => {
  const getRange = (...headingsDeg) =>
    getHeadingRange(createGroups('headingDeg', headingsDeg));

  it('keeps winds on both sides of north together', () => {
    expect(getRange(340, 355, 20)).toEqual({ min: 330, max: 400 });
  });

  it('cuts at the largest of several empty arcs', () => {
    expect(getRange(5, 95, 255)).toEqual({ min: 240, max: 470 });
  });

  it('leaves a margin on both sides of a single heading', () => {
    expect(getRange(0)).toEqual({ min: 350, max: 380 });
  });

  it('spans no more than a circle when the empty arc is narrow', () => {
    const headingsDeg = Array.from({ length: 35 }, (_, index) => index * 10);
    expect(getRange(...headingsDeg)).toEqual({ min: 355, max: 715 });
  });

  it('centres the most common heading when no arc is empty', () => {
    const headingsDeg = Array.from({ length: 36 }, (_, index) => index * 10);
    expect(getRange(...headingsDeg, 2, 3)).toEqual({ min: 180, max: 540 });
  });
});

describe('getAltitudeRange', () => {
  const getRange = (altitudesFt, balloonFt = null) =>
    getAltitudeRange(createGroups('altitudeFt', altitudesFt), balloonFt);

  it('surrounds a single bin', () => {
    expect(getRange([1000])).toEqual({ min: 900, max: 1100 });
  });

  it('includes a balloon that is above every bin', () => {
    expect(getRange([1000], 1450)).toEqual({ min: 900, max: 1500 });
  });

  it('includes bins below sea level', () => {
    expect(getRange([-240, 300])).toEqual({ min: -300, max: 400 });
  });

  it('stays the same during a short climb', () => {
    expect(getRange([1000, 3040])).toEqual(getRange([1000, 3010]));
  });
});

describe('getSpeedRange', () => {
  it('runs from zero to a round speed above the fastest bin', () => {
    expect(getSpeedRange(createGroups('speedMps', [2, 11.3]))).toEqual({
      min: 0,
      max: 12,
    });
  });
});
