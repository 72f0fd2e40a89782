import { range } from 'd3-array';
import { groupBins, upsertBin } from '../bins/bin-groups';
import { getTurnDeg } from '../geometry/angles';
import { createLayerCalculator } from './layer-calculator';

const MINUTE_MS = 60_000;
const NOW = 120 * MINUTE_MS;

function createBin(altitudeFt, overrides = {}) {
  return {
    altitudeFt,
    headingDeg: 90,
    speedMps: 3,
    capturedAt: NOW,
    lat: 47,
    lon: 15,
    ...overrides,
  };
}

function calculateLayers(bins, unit = 'ft') {
  return createLayerCalculator()(groupBins(bins), unit, NOW);
}

function listAltitudes(layers) {
  return layers.map((layer) => layer.altitudeFt);
}

describe('the layers of a flight', () => {
  it('are empty without bins', () => {
    expect(calculateLayers([])).toEqual([]);
  });

  it('leave out an altitude that was not flown through', () => {
    const layers = calculateLayers([createBin(1049), createBin(1151)]);

    expect(listAltitudes(layers)).toEqual([1000, 1200]);
  });

  it('keep a measured wind that opposite winds nearby would cancel', () => {
    const [layer] = calculateLayers([
      createBin(1000, { speedMps: 0.8 }),
      createBin(1100, { headingDeg: 270, speedMps: 1 }),
    ]);

    expect(layer.headingDeg).toBeCloseTo(90);
    expect(layer.speedMps).toBeCloseTo(0.8);
  });

  it('lie on a 30 m grid in metres', () => {
    const layers = calculateLayers([createBin(1000), createBin(1100)], 'm');

    expect(listAltitudes(layers)).toEqual([984, 1083]);
  });

  it('take their time from the newest bin within half a step', () => {
    const [layer] = calculateLayers([
      createBin(990, { capturedAt: NOW - 5 * MINUTE_MS }),
      createBin(1010, { capturedAt: NOW - 9 * MINUTE_MS }),
      createBin(1060),
    ]);

    expect(layer.capturedAt).toBe(NOW - 5 * MINUTE_MS);
  });
});

describe('the wind of a layer', () => {
  it('averages headings across north', () => {
    const [layer] = calculateLayers([
      createBin(990, { headingDeg: 350 }),
      createBin(1010, { headingDeg: 10 }),
    ]);

    expect(getTurnDeg(0, layer.headingDeg)).toBeCloseTo(0);
  });

  it('is calm where opposite winds cancel out', () => {
    const [layer] = calculateLayers([
      createBin(990),
      createBin(1010, { headingDeg: 270 }),
    ]);

    expect(layer.speedMps).toBeCloseTo(0);
  });

  it('gives a bin half the weight of one that is 20 s newer', () => {
    const [layer] = calculateLayers([
      createBin(990, { speedMps: 6, capturedAt: NOW - 20_000 }),
      createBin(1010, { speedMps: 3 }),
    ]);

    expect(layer.speedMps).toBeCloseTo(4);
  });

  it('follows the latest pass rather than one made half an hour before', () => {
    const [layer] = calculateLayers([
      createBin(990, { headingDeg: 180, capturedAt: NOW - 30 * MINUTE_MS }),
      createBin(1010, { headingDeg: 90 }),
    ]);

    expect(Math.abs(layer.headingDeg - 90)).toBeLessThan(1);
  });

  it('moves toward a much newer wind two steps away', () => {
    const [layer] = calculateLayers([
      createBin(1000, { speedMps: 2, capturedAt: NOW - 30 * MINUTE_MS }),
      createBin(1200, { speedMps: 4 }),
    ]);

    expect(layer.speedMps).toBeGreaterThan(3);
  });

  it('ignores a wind three steps away', () => {
    const [layer] = calculateLayers([
      createBin(1000, { speedMps: 2, capturedAt: NOW - 30 * MINUTE_MS }),
      createBin(1300, { speedMps: 4 }),
    ]);

    expect(layer.speedMps).toBeCloseTo(2);
  });

  it('counts a bin stamped after the latest sample as an hour old', () => {
    const calculateSpeedMps = (capturedAt) =>
      calculateLayers([
        createBin(990, { speedMps: 9, capturedAt }),
        createBin(1010),
      ])[0].speedMps;

    expect(calculateSpeedMps(NOW + MINUTE_MS)).toBe(
      calculateSpeedMps(NOW - 60 * MINUTE_MS),
    );
  });
});

describe('the layer cache', () => {
  const bins = range(0, 5000, 10).map((altitudeFt) => createBin(altitudeFt));
  const groups = groupBins(bins);
  const newBin = createBin(2510, { headingDeg: 120, capturedAt: NOW + 2000 });

  it('returns the same list when only the time advances', () => {
    const calculate = createLayerCalculator();
    const layers = calculate(groups, 'ft', NOW);

    expect(calculate(groups, 'ft', NOW + MINUTE_MS)).toBe(layers);
  });

  it('returns the same list for equal bins in new groups', () => {
    const calculate = createLayerCalculator();
    const layers = calculate(groups, 'ft', NOW);

    expect(calculate(groupBins(bins), 'ft', NOW)).toBe(layers);
  });

  it('replaces only the layers within two steps of a new bin', () => {
    const calculate = createLayerCalculator();
    const previousLayers = calculate(groups, 'ft', NOW);

    const layers = calculate(
      upsertBin(groups, newBin),
      'ft',
      newBin.capturedAt,
    );

    const replacedLayers = layers.filter(
      (layer) => !previousLayers.includes(layer),
    );
    expect(listAltitudes(replacedLayers)).toEqual([
      2300, 2400, 2500, 2600, 2700,
    ]);
  });

  it('reads only the groups next to a new bin', () => {
    const readAltitudes = new Set();
    const observedGroups = groups.map((group) => ({
      baseFt: group.baseFt,
      get bins() {
        readAltitudes.add(group.baseFt);
        return group.bins;
      },
    }));
    const calculate = createLayerCalculator();
    calculate(observedGroups, 'ft', NOW);
    readAltitudes.clear();

    calculate(upsertBin(observedGroups, newBin), 'ft', newBin.capturedAt);

    expect(readAltitudes).toEqual(new Set([2400, 2500, 2600]));
  });

  it('drops all layers when a new capture clears the bins', () => {
    const calculate = createLayerCalculator();
    calculate(groups, 'ft', NOW);

    expect(calculate([], 'ft', NOW)).toEqual([]);
  });
});
