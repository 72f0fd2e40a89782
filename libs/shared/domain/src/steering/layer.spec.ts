import { getFreshLayers, getSteerableLayers } from './layer';

const LAYER = { altitudeFt: 1000, headingDeg: 90, speedMps: 3, capturedAt: 0 };
const BOUNDS = { lowerFt: 1000, upperFt: 2000 };

describe('getSteerableLayers', () => {
  it('keeps the layers inside the bounds, including both ends', () => {
    const layers = [900, 1000, 2000, 2100].map((altitudeFt) => ({
      ...LAYER,
      altitudeFt,
    }));

    expect(getSteerableLayers(layers, BOUNDS)).toEqual([layers[1], layers[2]]);
  });

  it('drops a layer slower than 0.5 m/s', () => {
    const layers = [0.49, 0.5].map((speedMps) => ({ ...LAYER, speedMps }));

    expect(getSteerableLayers(layers, BOUNDS)).toEqual([layers[1]]);
  });
});

describe('getFreshLayers', () => {
  it('drops a layer older than 15 minutes', () => {
    const layers = [0, 1].map((capturedAt) => ({ ...LAYER, capturedAt }));

    expect(getFreshLayers(layers, 15 * 60_000 + 1)).toEqual([layers[1]]);
  });

  it('drops a layer stamped after the reference time', () => {
    expect(getFreshLayers([{ ...LAYER, capturedAt: 5000 }], 0)).toEqual([]);
  });
});
