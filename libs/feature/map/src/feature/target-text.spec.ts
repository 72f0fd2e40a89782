import { describeBestLayer } from './target-text';

function describeLayer(status, missDistanceM) {
  const bestLayerMiss = {
    side: 'right',
    distanceM: missDistanceM,
    isReceding: false,
  };
  return describeBestLayer(
    { status, timeToArriveMs: 420_000, bestLayerMiss },
    { headingDeg: 58 },
    'kmh',
  );
}

it('gives only the time for a layer that leads to a reachable target', () => {
  expect(describeLayer('reachable', 50)).toBe('Toward 58° · about 7 min');
});

it('adds the miss when the best layer passes far from a reachable target', () => {
  expect(describeLayer('reachable', 730)).toBe(
    'Toward 58° passes 730 m right · about 7 min',
  );
});

it('gives the miss and no time for a target out of reach', () => {
  expect(describeLayer('outOfReach', 50)).toBe('Toward 58° passes 50 m right');
});
