import { groupBins } from '@windlayer/domain';
import { findBinAtPoint } from './find-bin-at-point';
import { createProjection } from './projection';

const projection = createProjection(
  'heading',
  { min: 330, max: 400 },
  { min: 900, max: 2100 },
  { width: 300, height: 400 },
);
const bins = [
  { altitudeFt: 1000, headingDeg: 340 },
  { altitudeFt: 1200, headingDeg: 30 },
  { altitudeFt: 2000, headingDeg: 350 },
];

function findAltitudeFt(altitudeFt, headingDeg) {
  const point = {
    x: projection.getX({ headingDeg }),
    y: projection.getY(altitudeFt),
  };
  return findBinAtPoint(groupBins(bins), projection, point).altitudeFt;
}

describe('findBinAtPoint', () => {
  it('prefers the nearest dot to the nearest altitude', () => {
    expect(findAltitudeFt(1000, 28)).toBe(1200);
  });

  it('finds a bin from an altitude that was never flown', () => {
    expect(findAltitudeFt(1700, 345)).toBe(2000);
  });
});
