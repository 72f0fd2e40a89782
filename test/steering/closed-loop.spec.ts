import { simulateApproach } from '@windlayer/flight-data';
import { median, range } from 'd3-array';

function getMedianDistanceM(strategy) {
  return median(range(1, 101), (seed) => simulateApproach(seed, strategy));
}

describe('over 100 wind profiles, the median distance to a reachable target 3 km away', () => {
  it('is under 50 m for a balloon that follows the suggestion', () => {
    expect(getMedianDistanceM('followSuggestion')).toBeLessThan(50);
  });

  it('is over 400 m for a balloon that holds its altitude', () => {
    expect(getMedianDistanceM('holdAltitude')).toBeGreaterThan(400);
  });
});
