import { screen } from '@testing-library/react-native';
import {
  dragWheel,
  getInfoField,
  getReadout,
  getWheel,
  renderSeededApp,
} from '../support/main-page';
import { pressControl, relaunchApp } from '../support/render-app';

const BLUE = '#1D6FE0';
const YELLOW = '#FFD23F';

it('3: the readout is the circular mean of the band', async () => {
  await renderSeededApp(
    [
      { altitudeFt: 960, headingDeg: 350, speedMps: 4 },
      { altitudeFt: 1040, headingDeg: 10, speedMps: 6 },
    ],
    { bandSize: 100, centreFt: 1000 },
  );

  expect(getReadout().getByText('0° T')).toBeOnTheScreen();
  expect(getReadout().getByText('18.0 km/h')).toBeOnTheScreen();
});

it('4: Speed+ reports the fastest bin within the bounds and its capture time', async () => {
  await renderSeededApp(
    [
      { altitudeFt: 400, headingDeg: 90, speedMps: 12 },
      { altitudeFt: 800, headingDeg: 90, speedMps: 8 },
    ],
    { lowerFt: 500, upperFt: 1500 },
  );

  await pressControl('Speed+');

  expect(getInfoField().getByText('800 ft')).toBeOnTheScreen();
  expect(screen.getByText('Captured 07:00:20')).toBeOnTheScreen();
});

it('5: Range is yellow with custom bounds, and a tap restores the defaults and blue', async () => {
  await renderSeededApp([]);
  const getRangeButton = () => screen.getByRole('button', { name: /^Range/ });

  await dragWheel('Lower bound', 10);
  expect(getWheel('Lower bound')).toHaveAccessibilityValue({ text: '500 ft' });
  expect(getRangeButton()).toHaveStyle({ backgroundColor: YELLOW });

  await pressControl(/^Range/);
  expect(getRangeButton()).toHaveStyle({ backgroundColor: BLUE });
  expect(getWheel('Lower bound')).toHaveAccessibilityValue({ text: '0 ft' });
  expect(getWheel('Upper bound')).toHaveAccessibilityValue({
    text: '20,000 ft',
  });
});

it('6: tapping a speed switches to knots, also after a restart', async () => {
  const { phone } = await renderSeededApp([
    { altitudeFt: 1000, headingDeg: 90, speedMps: 10 / 3.6 },
  ]);

  await pressControl('10.0 km/h');
  expect(getReadout().getByText('5.4 kn')).toBeOnTheScreen();

  await relaunchApp(phone);
  expect(getReadout().getByText('5.4 kn')).toBeOnTheScreen();
});
