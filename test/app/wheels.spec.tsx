import { fireEvent, screen } from '@testing-library/react-native';
import {
  dragWheel,
  getReadout,
  getWheel,
  renderRunningApp,
  renderSeededApp,
  tapWheel,
} from '../support/main-page';
import { createClimb } from '../support/phone';
import { pressControl, runAndSettle } from '../support/render-app';

const createLegs = (...altitudesFt) =>
  altitudesFt.map((altitudeFt) => ({
    altitudeFt,
    headingDeg: 90,
    speedMps: 5,
  }));
const expectWheelValue = (name, text) =>
  expect(getWheel(name)).toHaveAccessibilityValue({ text });

describe('a wheel on the grid', () => {
  it('steps up by 50 ft on a tap of the row above', async () => {
    await renderSeededApp([]);
    await tapWheel('Altitude', 'increment');
    expectWheelValue('Altitude', '1,050 ft');
  });

  it('steps down on a screen reader action', async () => {
    await renderSeededApp([]);
    await runAndSettle(() =>
      fireEvent(getWheel('Altitude'), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' },
      }),
    );
    expectWheelValue('Altitude', '950 ft');
  });

  it('travels beyond the drag on a fling', async () => {
    await renderSeededApp([]);
    await dragWheel('Altitude', 2, 1600);
    expectWheelValue('Altitude', '1,600 ft');
  });

  it('travels four times as far on a fling twice as fast', async () => {
    await renderSeededApp([]);
    await dragWheel('Altitude', 2, 3200);
    expectWheelValue('Altitude', '3,100 ft');
  });

  it('stops at its lowest row', async () => {
    await renderSeededApp([]);
    await dragWheel('Altitude', -100);
    expectWheelValue('Altitude', '0 ft');
  });

  it('snaps back when the lower bound would reach the upper bound', async () => {
    await renderSeededApp([], { lowerFt: 500, upperFt: 600 });
    await dragWheel('Lower bound', 2);
    expectWheelValue('Lower bound', '500 ft');
  });

  it('moves from its old row after a snap back', async () => {
    await renderSeededApp([], { lowerFt: 500, upperFt: 600 });
    await dragWheel('Lower bound', 5);
    await dragWheel('Lower bound', 1);
    expectWheelValue('Lower bound', '550 ft');
  });

  it('keeps the stored value across two unit switches', async () => {
    await renderSeededApp([]);
    await tapWheel('Altitude', 'activate');
    expectWheelValue('Altitude', '305 m');
    await tapWheel('Altitude', 'activate');
    expectWheelValue('Altitude', '1,000 ft');
  });

  it('snaps to the 10 m grid on the first move after a unit switch', async () => {
    await renderSeededApp([], { altUnit: 'm' });
    await tapWheel('Altitude', 'decrement');
    expectWheelValue('Altitude', '300 m');
  });
});

describe('the centre wheel with band 1', () => {
  it('selects the nearest captured altitude', async () => {
    await renderSeededApp(createLegs(900, 1013, 1100));
    await pressControl('Band 1 ft', 'radio');
    expectWheelValue('Altitude', '1,013 ft');
  });

  it('steps to a captured altitude below sea level', async () => {
    await renderSeededApp(createLegs(-40, 30), { bandSize: 1 });
    await tapWheel('Altitude', 'decrement');
    expectWheelValue('Altitude', '−40 ft');
  });

  it('keeps its selection when a nearer bin arrives', async () => {
    const app = await renderRunningApp({ bandSize: 1 });
    await app.playLegs(...createLegs(1040));
    await app.playLegs(...createLegs(1001));
    expectWheelValue('Altitude', '1,040 ft');
  });

  it('averages the bins of one whole metre', async () => {
    await renderSeededApp(
      [
        { altitudeFt: 1000, headingDeg: 80, speedMps: 5 },
        { altitudeFt: 1002, headingDeg: 100, speedMps: 5 },
        { altitudeFt: 1003, headingDeg: 200, speedMps: 5 },
      ],
      { bandSize: 1, altUnit: 'm' },
    );
    expect(getReadout().getByText('90° T')).toBeOnTheScreen();
  });

  it('has no value without bins', async () => {
    await renderSeededApp([], { bandSize: 1 });
    expectWheelValue('Altitude', 'No altitudes captured');
  });

  it('mounts as many rows for 1,500 bins as for 20', async () => {
    const countRows = async (binCount) => {
      await renderSeededApp(createClimb(binCount), {
        bandSize: 1,
        centreFt: 1100,
      });
      const rowCount = screen.getAllByTestId('wheel-row', {
        includeHiddenElements: true,
      }).length;
      screen.unmount();
      return rowCount;
    };
    expect(await countRows(1500)).toBe(await countRows(20));
  });
});
