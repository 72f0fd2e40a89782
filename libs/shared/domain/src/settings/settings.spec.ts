import { DEFAULT_SETTINGS, parseSettings } from './settings';

describe('parseSettings', () => {
  it('yields the defaults when nothing is stored', () => {
    expect(parseSettings({})).toMatchObject({
      speedUnit: 'kmh',
      altUnit: 'ft',
      lowerFt: 0,
      upperFt: 20_000,
      defaultLowerFt: 0,
      defaultUpperFt: 20_000,
      centreFt: 1000,
      bandSize: 100,
      backgroundOn: false,
      sampleIntervalS: 2,
      mapStyle: 'standard',
    });
  });

  it.each([
    ['speedUnit', 'mph'],
    ['altUnit', null],
    ['lowerFt', -50],
    ['upperFt', 20_001],
    ['defaultLowerFt', 0.5],
    ['centreFt', '1000'],
    ['bandSize', 75],
    ['backgroundOn', 'true'],
    ['sampleIntervalS', 11],
    ['unknownField', 1],
  ])('discards only %s when it is %p', (field, value) => {
    expect(parseSettings({ [field]: value, theme: 'night' })).toEqual({
      ...DEFAULT_SETTINGS,
      theme: 'night',
    });
  });

  it('replaces crossed bounds with the stored default bounds', () => {
    expect(
      parseSettings({
        lowerFt: 900,
        upperFt: 900,
        defaultLowerFt: 100,
        defaultUpperFt: 5000,
      }),
    ).toMatchObject({ lowerFt: 100, upperFt: 5000 });
  });

  it('replaces crossed default bounds', () => {
    expect(parseSettings({ defaultLowerFt: 900, defaultUpperFt: 100 })).toEqual(
      DEFAULT_SETTINGS,
    );
  });

  it.each([-98, 21_000])('keeps a captured centre of %d ft', (centreFt) => {
    expect(parseSettings({ centreFt }).centreFt).toBe(centreFt);
  });
});
