import { StatusBar } from 'react-native';
import { setAndroidSystemAppearance } from './system-appearance';

it.each([
  [false, 'dark-content'],
  [true, 'light-content'],
])('with isNight %s sets the status bar to %s', (isNight, barStyle) => {
  const setBarStyle = jest.spyOn(StatusBar, 'setBarStyle');
  setAndroidSystemAppearance({ preference: 'system', isNight });
  expect(setBarStyle).toHaveBeenLastCalledWith(barStyle);
});
