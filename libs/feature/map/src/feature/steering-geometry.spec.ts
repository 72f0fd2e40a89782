import { getBearingDeg } from '@windlayer/domain';
import { getSectorOutline } from './steering-geometry';

const APEX = { lat: 47, lon: 15 };

it('sweeps clockwise across north', () => {
  const [apex, ...arc] = getSectorOutline(
    APEX,
    { startDeg: 352, sweepDeg: 15 },
    1000,
  );
  expect(arc.map((vertex) => Math.round(getBearingDeg(apex, vertex)))).toEqual([
    352, 357, 2, 7,
  ]);
});

it('is a disc without an apex for all directions', () => {
  const outline = getSectorOutline(APEX, { startDeg: 0, sweepDeg: 360 }, 1000);
  expect(outline).not.toContain(APEX);
});

it('collapses to a line for a single layer', () => {
  const [, start, end] = getSectorOutline(
    APEX,
    { startDeg: 90, sweepDeg: 0 },
    1000,
  );
  expect(end).toEqual(start);
});
