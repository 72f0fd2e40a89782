import { range } from 'd3-array';
import {
  dismissLanding,
  INITIAL_LANDING_STATE,
  isLandingPromptDue,
  updateLanding,
} from './landing';

const SUMMARY = { firstAltitudeM: 400, minAltitudeM: 400, maxAltitudeM: 1200 };
const MOVING = { velocity: { headingDeg: 90, speedMps: 3 } };

function createSample(timeS, overrides = {}) {
  return {
    time: timeS * 1000,
    lat: 47,
    lon: 15,
    altitudeM: 450,
    velocity: { headingDeg: 0, speedMps: 0.1 },
    isSpike: false,
    climbRateMps: 0,
    ...overrides,
  };
}

/** One calm sample every 2 s, including both ends. */
function createSamples(startS, endS, overrides) {
  return range(startS, endS + 1, 2).map((timeS) =>
    createSample(timeS, overrides),
  );
}

function applySamples(
  samples,
  { state = INITIAL_LANDING_STATE, summary = SUMMARY } = {},
) {
  return samples.reduce(
    (current, sample) => updateLanding(current, sample, summary),
    state,
  );
}

function isDueAfter(samples, options) {
  return isLandingPromptDue(applySamples(samples, options));
}

describe('the landing prompt', () => {
  it('is due after five minutes at rest', () => {
    expect(isDueAfter(createSamples(0, 300))).toBe(true);
  });

  it('is not due before five minutes', () => {
    expect(isDueAfter(createSamples(0, 298))).toBe(false);
  });

  it('is not due before the first track point', () => {
    expect(isDueAfter(createSamples(0, 600), { summary: null })).toBe(false);
  });

  it('is not due until the flight has spanned 100 m', () => {
    const summary = { ...SUMMARY, maxAltitudeM: 499 };

    expect(isDueAfter(createSamples(0, 600), { summary })).toBe(false);
  });

  it('is not due for a balloon becalmed over 300 m above the launch', () => {
    expect(isDueAfter(createSamples(0, 600, { altitudeM: 701 }))).toBe(false);
  });

  it('restarts the five minutes after a movement', () => {
    const samples = [
      ...createSamples(0, 200),
      createSample(202, MOVING),
      ...createSamples(204, 500),
    ];

    expect(isDueAfter(samples)).toBe(false);
  });

  it('restarts the five minutes after an altitude change of over 15 m', () => {
    const samples = [
      ...createSamples(0, 200),
      ...createSamples(202, 500, { altitudeM: 466 }),
    ];

    expect(isDueAfter(samples)).toBe(false);
  });

  it('keeps counting through a GPS spike', () => {
    const spike = createSample(202, { ...MOVING, isSpike: true });

    expect(
      isDueAfter([...createSamples(0, 200), spike, ...createSamples(204, 300)]),
    ).toBe(true);
  });

  it('does not count a gap without samples as time at rest', () => {
    expect(isDueAfter([createSample(0), createSample(600)])).toBe(false);
  });

  it('keeps counting after the clock is set back', () => {
    expect(
      isDueAfter([...createSamples(3600, 3800), ...createSamples(0, 100)]),
    ).toBe(true);
  });
});

describe('a raised landing prompt', () => {
  const landedState = applySamples(createSamples(0, 300));

  it('stays during the drive home', () => {
    expect(
      isDueAfter(createSamples(302, 400, MOVING), { state: landedState }),
    ).toBe(true);
  });

  it('is cleared by a climb of 50 m', () => {
    expect(
      isDueAfter([createSample(302, { altitudeM: 500 })], {
        state: landedState,
      }),
    ).toBe(false);
  });

  it('stays dismissed while the balloon rests', () => {
    expect(
      isDueAfter(createSamples(302, 1000), {
        state: dismissLanding(landedState),
      }),
    ).toBe(false);
  });

  it('returns after a dismissal once the balloon has climbed and landed again', () => {
    const samples = [
      createSample(302, { altitudeM: 500 }),
      ...createSamples(400, 700),
    ];

    expect(isDueAfter(samples, { state: dismissLanding(landedState) })).toBe(
      true,
    );
  });
});
