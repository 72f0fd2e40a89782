import fc from 'fast-check';
import { createBin } from './altitude-bin';
import { averageBins, getBandBins, getNewestAgeMs } from './band-average';
import {
  findNearestBin,
  getBinsInRange,
  groupBins,
  listBins,
  upsertBin,
} from './bin-groups';
import { runQuery } from './queries';

const PARAMETERS = { seed: 1, numRuns: 100 };
const altitudeArbitrary = fc.integer({ min: -250, max: 450 });

/** Few distinct values, so that replacements and ties are common. */
const readingsArbitrary = fc
  .array(
    fc.record({
      altitudeFt: altitudeArbitrary,
      headingDeg: fc.constantFrom(0, 10, 180, 359.9),
      speedMps: fc.constantFrom(0.5, 3, 12),
    }),
    { maxLength: 80, size: 'max' },
  )
  .map((readings) =>
    readings.map((reading, index) => ({ ...reading, capturedAt: index })),
  );

/** Calls `predicate` with the groups of random readings and with a plain list of their bins. */
function checkReadings(arbitraries, predicate) {
  const property = fc.property(
    readingsArbitrary,
    ...arbitraries,
    (readings, ...values) => {
      const latestReadings = new Map(
        readings.map((bin) => [bin.altitudeFt, bin]),
      );
      const bins = [...latestReadings.values()].sort(
        (a, b) => a.altitudeFt - b.altitudeFt,
      );
      predicate(readings.reduce(upsertBin, []), bins, ...values);
    },
  );
  fc.assert(property, PARAMETERS);
}

function filterByAltitude(bins, lowerFt, upperFt) {
  return bins.filter(
    ({ altitudeFt }) => altitudeFt >= lowerFt && altitudeFt <= upperFt,
  );
}

describe('createBin', () => {
  it.each([
    [304.8, 1000],
    [304.96, 1001],
    [-0.1, 0],
    [-30, -98],
  ])('puts %d m in the bin at %d ft', (altitudeM, expectedFt) => {
    expect(createBin({ altitudeM, velocity: {} }).altitudeFt).toBe(expectedFt);
  });

  it('stores no heading above 359.9°', () => {
    expect(createBin({ velocity: { headingDeg: 359.97 } }).headingDeg).toBe(
      359.9,
    );
  });
});

describe('bin groups', () => {
  it('hold the latest reading of each altitude, ascending', () => {
    checkReadings([], (groups, bins) => expect(listBins(groups)).toEqual(bins));
  });

  it('are the same whether built fix by fix or from stored bins', () => {
    checkReadings([], (groups, bins) =>
      expect(groupBins(bins)).toEqual(groups),
    );
  });

  it('keep every group but one identical after a fix', () => {
    checkReadings([altitudeArbitrary], (groups, _bins, altitudeFt) => {
      const nextGroups = upsertBin(groups, { altitudeFt });
      expect(
        nextGroups.filter((group) => !groups.includes(group)),
      ).toHaveLength(1);
    });
  });

  it('yield the bins of an inclusive range', () => {
    checkReadings(
      [altitudeArbitrary, altitudeArbitrary],
      (groups, bins, lowerFt, upperFt) =>
        expect(getBinsInRange(groups, lowerFt, upperFt)).toEqual(
          filterByAltitude(bins, lowerFt, upperFt),
        ),
    );
  });

  it('yield the nearest bin', () => {
    checkReadings(
      [fc.integer({ min: -900, max: 900 })],
      (groups, bins, altitudeFt) => {
        const getDistanceFt = (bin) =>
          bin ? Math.abs(bin.altitudeFt - altitudeFt) : Infinity;
        expect(getDistanceFt(findNearestBin(groups, altitudeFt))).toBe(
          Math.min(...bins.map(getDistanceFt)),
        );
      },
    );
  });
});

describe('runQuery', () => {
  it.each([
    ['hdgMin', (a, b) => a.headingDeg - b.headingDeg],
    ['hdgMax', (a, b) => b.headingDeg - a.headingDeg],
    ['spdMin', (a, b) => a.speedMps - b.speedMps],
    ['spdMax', (a, b) => b.speedMps - a.speedMps],
  ])(
    'answers %s with the most recent best bin inside the bounds',
    (kind, compareBins) => {
      checkReadings(
        [altitudeArbitrary, fc.nat(500)],
        (groups, bins, lowerFt, spanFt) => {
          const upperFt = lowerFt + spanFt;
          const [expectedBin = null] = filterByAltitude(
            bins,
            lowerFt,
            upperFt,
          ).sort((a, b) => compareBins(a, b) || b.capturedAt - a.capturedAt);
          expect(runQuery(groups, kind, { lowerFt, upperFt }).bin).toEqual(
            expectedBin,
          );
        },
      );
    },
  );
});

describe('getBandBins', () => {
  it('selects the centre plus and minus half the band in feet', () => {
    checkReadings(
      [altitudeArbitrary, fc.constantFrom(1, 50, 100, 200)],
      (groups, bins, centreFt, bandSize) =>
        expect(getBandBins(groups, centreFt, bandSize, 'ft')).toEqual(
          filterByAltitude(
            bins,
            centreFt - bandSize / 2,
            centreFt + bandSize / 2,
          ),
        ),
    );
  });

  it('selects the bins of one whole metre with band 1', () => {
    const groups = groupBins(
      [998, 999, 1000, 1001, 1002, 1003].map((altitudeFt) => ({ altitudeFt })),
    );

    expect(
      getBandBins(groups, 1000, 1, 'm').map((bin) => bin.altitudeFt),
    ).toEqual([1000, 1001, 1002]);
  });
});

describe('averageBins', () => {
  function averageHeadings(...headingsDeg) {
    return averageBins(
      headingsDeg.map((headingDeg) => ({ headingDeg, speedMps: 3 })),
    );
  }

  it('averages speeds arithmetically, and headings regardless of speed', () => {
    expect(
      averageBins([
        { headingDeg: 350, speedMps: 1 },
        { headingDeg: 30, speedMps: 9 },
      ]),
    ).toEqual({
      headingDeg: expect.closeTo(10),
      speedMps: 5,
      isVariable: false,
    });
  });

  it('is variable only when the mean unit vector is shorter than 0.1', () => {
    expect(averageHeadings(0, 169).isVariable).toBe(true);
    expect(averageHeadings(0, 168).isVariable).toBe(false);
  });

  it('is null for an empty band', () => {
    expect(averageHeadings()).toBeNull();
  });
});

describe('getNewestAgeMs', () => {
  it('prefers a past bin to one stamped in the future', () => {
    expect(
      getNewestAgeMs([{ capturedAt: 4000 }, { capturedAt: 9000 }], 5000),
    ).toBe(1000);
  });
});
