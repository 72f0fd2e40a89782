import { chooseBestLayer } from './best-layer';

const NOW = 10 * 3_600_000;

function createLayer(altitudeFt, headingDeg, ageMinutes = 0) {
  return {
    altitudeFt,
    headingDeg,
    speedMps: 3,
    capturedAt: NOW - ageMinutes * 60_000,
  };
}

/** The target lies due north. */
function chooseAltitudeFt(steerableLayers, overrides = {}) {
  return chooseBestLayer({
    steerableLayers,
    bearingDeg: 0,
    altitudeFt: 1000,
    referenceTime: NOW,
    previousAltitudeFt: null,
    ...overrides,
  })?.altitudeFt;
}

describe('chooseBestLayer', () => {
  it('chooses the heading nearest the bearing, across north', () => {
    expect(
      chooseAltitudeFt([createLayer(1000, 10), createLayer(2000, 355)]),
    ).toBe(2000);
  });

  it.each([
    [19, 2000],
    [21, 1000],
  ])(
    'weighs %d minutes of age against 10° at 0.5° a minute',
    (ageMinutes, expectedFt) => {
      const layers = [createLayer(1000, 10), createLayer(2000, 0, ageMinutes)];

      expect(chooseAltitudeFt(layers)).toBe(expectedFt);
    },
  );

  it('limits the cost of age to 30°', () => {
    expect(
      chooseAltitudeFt([createLayer(1000, 31), createLayer(2000, 0, 300)]),
    ).toBe(2000);
  });

  it('breaks a tie in favour of the layer nearest the balloon', () => {
    const layers = [
      createLayer(1000, 5),
      createLayer(2000, 355),
      createLayer(3000, 5),
    ];

    expect(chooseAltitudeFt(layers, { altitudeFt: 2200 })).toBe(2000);
  });

  it('keeps the previous suggestion against a layer under 3° better', () => {
    const layers = [createLayer(1000, 2.9), createLayer(2000, 0)];

    expect(chooseAltitudeFt(layers, { previousAltitudeFt: 1000 })).toBe(1000);
  });

  it('changes the suggestion for a layer that is 3° better', () => {
    const layers = [createLayer(1000, 3), createLayer(2000, 0)];

    expect(chooseAltitudeFt(layers, { previousAltitudeFt: 1000 })).toBe(2000);
  });

  it('drops a previous suggestion that is no longer steerable', () => {
    expect(
      chooseAltitudeFt([createLayer(2000, 40)], { previousAltitudeFt: 1000 }),
    ).toBe(2000);
  });
});
