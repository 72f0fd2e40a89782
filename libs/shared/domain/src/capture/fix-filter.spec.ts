import { createSample } from './fix-filter';
import { isAcceptedSample, isCalmSample } from './sample';

const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;
const DERIVED = { speedMps: null, courseDeg: null };

/** A fix near latitude 0 and longitude 0, where both degrees have one length. */
function createFix(timeS, { eastM = 0, northM = 0, ...changes } = {}) {
  return {
    time: 1e12 + timeS * 1000,
    lat: northM / METRES_PER_DEGREE,
    lon: eastM / METRES_PER_DEGREE,
    altitudeM: 300,
    speedMps: 3,
    courseDeg: 90,
    ...changes,
  };
}

/** The result for the last of `fixes`, at a 2 s interval. */
function filterFixes(...fixes) {
  const previous = fixes
    .slice(0, -1)
    .reduce((sample, fix) => createSample(fix, sample, 2) ?? sample, null);
  return createSample(fixes.at(-1), previous, 2);
}

describe('the interval step', () => {
  it('passes a fix a quarter of a second early', () => {
    expect(filterFixes(createFix(0), createFix(1.75))).not.toBeNull();
  });

  it.each([1.749, 0, -5])(
    'drops a fix %d s after the previous sample',
    (timeS) => {
      expect(filterFixes(createFix(0), createFix(timeS))).toBeNull();
    },
  );
});

describe('the jump step', () => {
  it.each([{ eastM: 199 }, { altitudeM: 350 }, { altitudeM: 250 }])(
    'passes %j after 2 s',
    (changes) => {
      expect(filterFixes(createFix(0), createFix(2, changes))).not.toBeNull();
    },
  );

  it.each([{ eastM: 201 }, { altitudeM: 351 }, { altitudeM: 249 }])(
    'drops %j after 2 s',
    (changes) => {
      expect(filterFixes(createFix(0), createFix(2, changes))).toBeNull();
    },
  );
});

describe('the velocity step', () => {
  function getVelocity(changes) {
    return filterFixes(createFix(0), createFix(2, { northM: -8, ...changes }))
      .velocity;
  }

  it('prefers the device’s speed and course', () => {
    expect(getVelocity({})).toEqual({ speedMps: 3, headingDeg: 90 });
  });

  it.each([null, -1, NaN])(
    'derives only the speed when it is %p',
    (speedMps) => {
      expect(getVelocity({ speedMps })).toEqual({
        speedMps: expect.closeTo(4),
        headingDeg: 90,
      });
    },
  );

  it.each([null, -1, NaN])(
    'derives only the course when it is %p',
    (courseDeg) => {
      expect(getVelocity({ courseDeg })).toEqual({
        speedMps: 3,
        headingDeg: 180,
      });
    },
  );

  it('reads a course of 360° as 0°', () => {
    expect(getVelocity({ courseDeg: 360 }).headingDeg).toBe(0);
  });

  it('derives no course between identical positions', () => {
    expect(getVelocity({ northM: 0, courseDeg: null })).toBeNull();
  });

  it('derives nothing for the first fix', () => {
    expect(filterFixes(createFix(0, DERIVED)).velocity).toBeNull();
  });
});

describe('the spike step', () => {
  it.each([
    [3.9, true],
    [4.1, false],
  ])(
    'after no velocity, a derived %d m/s has acceptance %p',
    (speedMps, expected) => {
      const sample = filterFixes(
        createFix(0, DERIVED),
        createFix(2, { ...DERIVED, eastM: 2 * speedMps }),
      );

      expect(isAcceptedSample(sample)).toBe(expected);
    },
  );

  it('rejects a reversal at constant speed', () => {
    const sample = filterFixes(
      createFix(0),
      createFix(2, { ...DERIVED, eastM: -6 }),
    );

    expect(isAcceptedSample(sample)).toBe(false);
  });

  it('does not apply to the device’s own speed', () => {
    const sample = filterFixes(createFix(0), createFix(2, { speedMps: 15 }));

    expect(isAcceptedSample(sample)).toBe(true);
  });

  it('compares the next fix with the rejected sample', () => {
    const sample = filterFixes(
      createFix(0, DERIVED),
      createFix(2, { ...DERIVED, eastM: 20 }),
      createFix(4, { ...DERIVED, eastM: 40 }),
    );

    expect(isAcceptedSample(sample)).toBe(true);
  });
});

describe('the acceptance step', () => {
  it('accepts 0.5 m/s', () => {
    expect(isAcceptedSample(filterFixes(createFix(0, { speedMps: 0.5 })))).toBe(
      true,
    );
  });

  it('treats less than 0.5 m/s as calm', () => {
    const sample = filterFixes(createFix(0, { speedMps: 0.49 }));

    expect(isAcceptedSample(sample)).toBe(false);
    expect(isCalmSample(sample)).toBe(true);
  });
});

describe('the previous sample', () => {
  it.each([30.001, -30.001])('has expired for a fix %d s later', (timeS) => {
    expect(
      filterFixes(createFix(0), createFix(timeS, { eastM: 50_000 })),
    ).not.toBeNull();
  });

  it.each([30, -30])('still applies to a fix %d s later', (timeS) => {
    expect(
      filterFixes(createFix(0), createFix(timeS, { eastM: 50_000 })),
    ).toBeNull();
  });
});

describe('the climb rate', () => {
  it('converges on a steady descent', () => {
    const fixes = Array.from({ length: 30 }, (_, index) =>
      createFix(index * 2, { altitudeM: 300 - index * 3 }),
    );

    expect(filterFixes(...fixes).climbRateMps).toBeCloseTo(-1.5);
  });
});
