import {
  createLayerCalculator,
  createSample,
  createTrackPoint,
  crossesNorth,
  extendTrackSummary,
  getSteeringLimits,
  INITIAL_LANDING_STATE,
  isAcceptedSample,
  isLandingPromptDue,
  isValidFix,
  updateLanding,
} from '@windlayer/domain';
import {
  captureFix,
  INITIAL_CAPTURE_STATE,
  simulateFlight,
} from '@windlayer/flight-data';

const MINUTE_MS = 60_000;
const fixes = simulateFlight({ startTime: 0 });

function calculateLayersAt(time) {
  const { groups } = fixes
    .filter((fix) => fix.time <= time)
    .reduce(captureFix, INITIAL_CAPTURE_STATE);
  return createLayerCalculator()(groups, 'ft', time);
}

function findLandingPromptTime() {
  let sample = null;
  let summary = null;
  let landing = INITIAL_LANDING_STATE;
  for (const fix of fixes) {
    sample = createSample(fix, sample, 1);
    if (isAcceptedSample(sample)) {
      summary = extendTrackSummary(
        summary,
        createTrackPoint(sample, summary?.pointCount ?? 0),
      );
    }
    landing = updateLanding(landing, sample, summary);
    if (isLandingPromptDue(landing)) return fix.time;
  }
  return null;
}

describe('the simulated flight', () => {
  it('repeats for the same seed', () => {
    expect(simulateFlight({ startTime: 0, durationS: 60 })).toEqual(
      fixes.slice(0, 60),
    );
  });

  it('differs for another seed', () => {
    expect(
      simulateFlight({ startTime: 0, durationS: 60, seed: 2 }),
    ).not.toEqual(fixes.slice(0, 60));
  });

  it('has only valid fixes', () => {
    expect(fixes.filter((fix) => !isValidFix(fix))).toEqual([]);
  });

  it('has winds that cross north in a sector', () => {
    const limits = getSteeringLimits(calculateLayersAt(50 * MINUTE_MS));

    expect([limits.kind, crossesNorth(limits)]).toEqual(['sector', true]);
  });

  it('raises the landing prompt five minutes after the landing at minute 64', () => {
    expect(findLandingPromptTime() / MINUTE_MS).toBeCloseTo(69, 1);
  });
});
