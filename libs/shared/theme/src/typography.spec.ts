import { Platform } from 'react-native';
import { createTypography } from './typography';

afterEach(() => jest.restoreAllMocks());

it('moves a compressed line down on iOS by half of the missing height', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const [{ translateY }] = createTypography(1, 1).hero.transform;
  expect(translateY).toBeCloseTo(10.24);
});

it('leaves the centring to Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(createTypography(1, 1).hero.transform).toBeUndefined();
});

it("follows the system's text size up to a limit for each variant", () => {
  const { body, caption, hero } = createTypography(2, 1);
  expect([body.fontSize, caption.fontSize, hero.fontSize]).toEqual([
    32, 18, 64,
  ]);
});
