import fc from 'fast-check';
import { groupBins } from '../bins/bin-groups';
import { getDisplayAltitude } from '../units/units';
import {
  includeSelectedAltitude,
  listCapturedAltitudesFt,
  PICKER_GRIDS_FT,
} from './picker-altitudes';

function listDisplayAltitudes(altitudesFt, unit) {
  return altitudesFt.map((altitudeFt) => getDisplayAltitude(altitudeFt, unit));
}

function listMultiples(step, count) {
  return Array.from({ length: count }, (_, index) => index * step);
}

describe('the picker grid', () => {
  it('steps by 50 ft from 0 to 20,000 ft', () => {
    expect(PICKER_GRIDS_FT.ft).toEqual(listMultiples(50, 401));
  });

  it('steps by 10 m and ends at 6,096 m', () => {
    expect(listDisplayAltitudes(PICKER_GRIDS_FT.m, 'm')).toEqual([
      ...listMultiples(10, 610),
      6096,
    ]);
  });

  it.each(['ft', 'm'])(
    'gains the selected altitude in %s, in order and with no repeated row',
    (unit) => {
      const property = fc.property(
        fc.integer({ min: -200, max: 20_200 }),
        (selectedFt) => {
          const grid = PICKER_GRIDS_FT[unit];
          const expectedRows = [
            ...new Set(listDisplayAltitudes([...grid, selectedFt], unit)),
          ].sort((a, b) => a - b);

          const altitudesFt = includeSelectedAltitude(grid, selectedFt, unit);

          expect(altitudesFt).toContain(selectedFt);
          expect(listDisplayAltitudes(altitudesFt, unit)).toEqual(expectedRows);
        },
      );
      fc.assert(property, { seed: 1 });
    },
  );
});

describe('listCapturedAltitudesFt', () => {
  const ALTITUDES_FT = [-20, 1000, 1001, 1003, 21_000];
  const groups = groupBins(ALTITUDES_FT.map((altitudeFt) => ({ altitudeFt })));

  it('lists every bin in feet, also outside the grid', () => {
    expect(listCapturedAltitudesFt(groups, 'ft')).toEqual(ALTITUDES_FT);
  });

  it('lists each whole metre once', () => {
    expect(
      listDisplayAltitudes(listCapturedAltitudesFt(groups, 'm'), 'm'),
    ).toEqual([-6, 305, 306, 6401]);
  });
});
