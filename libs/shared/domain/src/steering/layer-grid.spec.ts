import { getDisplayAltitude } from '../units/units';
import { getLayerAltitudeFt } from './layer-grid';

describe('getLayerAltitudeFt', () => {
  it.each([
    [1049, 1000],
    [1050, 1100],
    [-20, 0],
    [-51, -100],
  ])('puts %d ft into the layer at %d ft', (altitudeFt, expectedFt) => {
    expect(getLayerAltitudeFt(altitudeFt, 'ft')).toBe(expectedFt);
  });

  it('returns whole feet on the metric grid', () => {
    expect(getLayerAltitudeFt(1000, 'm')).toBe(984);
  });

  it('displays every metric layer as a multiple of 30 m', () => {
    for (let altitudeFt = 0; altitudeFt <= 20_000; altitudeFt += 50) {
      expect(
        getDisplayAltitude(getLayerAltitudeFt(altitudeFt, 'm'), 'm') % 30,
      ).toBe(0);
    }
  });
});
