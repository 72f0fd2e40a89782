import {
  chooseBestLayer,
  createLayerCalculator,
  getSector,
  getSteerableLayers,
  getSteeringLimits,
  getVelocityDifferenceMps,
  isWithinLimits,
  listBins,
  normalizeDegrees,
  upsertBin,
} from '@windlayer/domain';
import { computeLayersFromAllBins } from '@windlayer/flight-data';
import { max, pairs, sort } from 'd3-array';
import fc from 'fast-check';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const HOUR_MS = 3_600_000;

/** Quarter degrees add without rounding error. */
const angleArbitrary = fc
  .integer({ min: 0, max: 1439 })
  .map((quarterCount) => quarterCount / 4);

/** Headings spread over an arc of random width, so that sectors are as common as 'all'. */
const layersArbitrary = fc
  .tuple(
    angleArbitrary,
    angleArbitrary,
    fc.array(angleArbitrary, { minLength: 1 }),
  )
  .map(([startDeg, widthDeg, offsets]) =>
    offsets.map((offsetDeg, index) => ({
      altitudeFt: index * 100,
      headingDeg: normalizeDegrees(startDeg + (offsetDeg % (widthDeg + 1))),
      speedMps: 3,
      capturedAt: 0,
    })),
  );

const binArbitrary = fc.record({
  altitudeFt: fc.integer({ min: -300, max: 1500 }),
  headingDeg: angleArbitrary,
  speedMps: fc.integer({ min: 5, max: 150 }).map((tenths) => tenths / 10),
  capturedAt: fc.integer({ min: 0, max: HOUR_MS }),
});
const binsArbitrary = fc.array(binArbitrary, { minLength: 1, size: 'medium' });
const unitArbitrary = fc.constantFrom('ft', 'm');

function calculateLayers(bins, unit = 'ft') {
  return createLayerCalculator()(bins.reduce(upsertBin, []), unit, HOUR_MS);
}

describe('the steering limits', () => {
  it('contain the heading of every layer', () => {
    fc.assert(
      fc.property(layersArbitrary, (layers) => {
        const limits = getSteeringLimits(layers);

        expect(
          layers.filter((layer) => !isWithinLimits(layer.headingDeg, limits)),
        ).toEqual([]);
      }),
    );
  });

  it('leave out exactly the largest empty arc, if it exceeds 180°', () => {
    fc.assert(
      fc.property(layersArbitrary, (layers) => {
        const headings = sort(layers.map((layer) => layer.headingDeg));
        const largestArcDeg = max(
          pairs([...headings, headings[0] + 360], (a, b) => b - a),
        );

        expect(getSector(getSteeringLimits(layers)).sweepDeg).toBe(
          largestArcDeg > 180 ? 360 - largestArcDeg : 360,
        );
      }),
    );
  });

  it('rotate with the winds', () => {
    fc.assert(
      fc.property(layersArbitrary, angleArbitrary, (layers, rotationDeg) => {
        const rotateLayer = (layer) => ({
          ...layer,
          headingDeg: normalizeDegrees(layer.headingDeg + rotationDeg),
        });
        const { kind, left, right } = getSteeringLimits(layers);

        expect(getSteeringLimits(layers.map(rotateLayer))).toEqual(
          kind === 'all'
            ? { kind }
            : { kind, left: rotateLayer(left), right: rotateLayer(right) },
        );
      }),
    );
  });
});

describe('a suggestion', () => {
  it('is always a flown layer inside the bounds', () => {
    const altitudeArbitrary = fc
      .integer({ min: 0, max: 15 })
      .map((index) => index * 100);
    fc.assert(
      fc.property(
        binsArbitrary,
        fc.record({
          lowerFt: fc.integer({ min: 0, max: 700 }),
          upperFt: fc.integer({ min: 701, max: 1500 }),
        }),
        fc.record({
          bearingDeg: angleArbitrary,
          altitudeFt: altitudeArbitrary,
          previousAltitudeFt: fc.option(altitudeArbitrary),
        }),
        (bins, bounds, input) => {
          const steerableLayers = getSteerableLayers(
            calculateLayers(bins),
            bounds,
          );
          fc.pre(steerableLayers.length > 0);

          const { altitudeFt } = chooseBestLayer({
            ...input,
            steerableLayers,
            referenceTime: HOUR_MS,
          });

          expect(altitudeFt).toBeGreaterThanOrEqual(bounds.lowerFt);
          expect(altitudeFt).toBeLessThanOrEqual(bounds.upperFt);
          expect(
            bins.some((bin) => Math.abs(bin.altitudeFt - altitudeFt) <= 50),
          ).toBe(true);
        },
      ),
    );
  });
});

describe('the layer calculator', () => {
  it('never extrapolates beyond the measured winds', () => {
    fc.assert(
      fc.property(binsArbitrary, unitArbitrary, (bins, unit) => {
        const eastboundBins = bins.map((bin) => ({ ...bin, headingDeg: 90 }));
        const speeds = bins.map((bin) => bin.speedMps);

        for (const { speedMps } of calculateLayers(eastboundBins, unit)) {
          expect(speedMps).toBeGreaterThan(Math.min(...speeds) - 1e-9);
          expect(speedMps).toBeLessThan(Math.max(...speeds) + 1e-9);
        }
      }),
    );
  });

  it('equals a recomputation from all bins after any sequence of calls', () => {
    const callArbitrary = fc.record({
      newBins: fc.array(binArbitrary, { maxLength: 3 }),
      // Mostly forward; a negative step is a clock that was set back.
      timeStepMs: fc.oneof(
        { weight: 8, arbitrary: fc.integer({ min: 0, max: 600_000 }) },
        { weight: 1, arbitrary: fc.integer({ min: -HOUR_MS, max: 0 }) },
      ),
      action: fc.oneof(
        { weight: 8, arbitrary: fc.constant('none') },
        { weight: 1, arbitrary: fc.constantFrom('switchUnit', 'clearBins') },
      ),
    });
    fc.assert(
      fc.property(
        fc.array(callArbitrary, { minLength: 10, maxLength: 25 }),
        (calls) => {
          const calculate = createLayerCalculator();
          let groups = [];
          let unit = 'ft';
          let time = 0;
          for (const { newBins, timeStepMs, action } of calls) {
            if (action === 'switchUnit') unit = unit === 'ft' ? 'm' : 'ft';
            if (action === 'clearBins') groups = [];
            time += timeStepMs;
            for (const bin of newBins)
              groups = upsertBin(groups, { ...bin, capturedAt: time });

            expectEqualLayers(
              calculate(groups, unit, time),
              computeLayersFromAllBins(listBins(groups), unit, time),
            );
          }
        },
      ),
    );
  });
});

function expectEqualLayers(layers, expectedLayers) {
  const getKey = ({ altitudeFt, capturedAt }) => [altitudeFt, capturedAt];
  expect(layers.map(getKey)).toEqual(expectedLayers.map(getKey));
  const differencesMps = layers.map((layer, index) =>
    getVelocityDifferenceMps(layer, expectedLayers[index]),
  );
  expect(Math.max(0, ...differencesMps)).toBeLessThan(1e-9);
}
