import { Appearance } from 'react-native';
import { setIosSystemAppearance } from './system-appearance';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

it.each([
  ['day', 'light'],
  ['night', 'dark'],
])('overrides the window style for the %s theme', (preference, colorScheme) => {
  setIosSystemAppearance({ preference, isNight: preference === 'night' });
  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});

it('removes the override for the system theme, so that later changes arrive', () => {
  setIosSystemAppearance({ preference: 'system', isNight: true });
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
