import { createProjection } from './projection';
import { getAltitudeTicks, getValueTicks } from './ticks';

const MIN_SPACING = 40;

function project(quantity, min, max) {
  return createProjection(
    quantity,
    { min, max },
    { min: 800, max: 3200 },
    { width: 300, height: 400 },
  );
}

const listLabels = (ticks) => ticks.map((tick) => tick.label);

describe('ticks', () => {
  it('wraps headings at north', () => {
    const ticks = getValueTicks(
      project('heading', 290, 420),
      'kmh',
      MIN_SPACING,
    );
    expect(listLabels(ticks)).toEqual(['300°', '330°', '0°', '30°', '60°']);
  });

  it('marks the cardinal points on a full circle', () => {
    const ticks = getValueTicks(
      project('heading', 180, 540),
      'kmh',
      MIN_SPACING,
    );
    expect(listLabels(ticks)).toEqual(['180°', '270°', '0°', '90°', '180°']);
  });

  it('uses round speeds in knots', () => {
    const ticks = getValueTicks(project('speed', 0, 12), 'kn', MIN_SPACING);
    expect(listLabels(ticks)).toEqual(['0', '5', '10', '15', '20']);
  });

  it('uses round altitudes in metres', () => {
    const ticks = getAltitudeTicks(project('speed', 0, 12), 'm', 60);
    expect(listLabels(ticks)).toEqual(['400', '600', '800']);
  });

  it('places a tick in metres at its altitude in feet', () => {
    const projection = project('speed', 0, 12);
    const [tick] = getAltitudeTicks(projection, 'm', 60);
    expect(tick.offset).toBeCloseTo(projection.getY(1312.336));
  });
});
