import { screen } from '@testing-library/react-native';
import { getDestination } from '@windlayer/domain';
import {
  emitBasemapEvent,
  getBasemapPositions,
  getBasemapValue,
  openMap,
  panBasemap,
  renderMapInFlight,
  WITH_BASEMAP,
} from '../support/map-page';
import { pressControl, relaunchApp, runAndSettle } from '../support/render-app';

/** The balloon ends in the highest layer, heading 90°. */
const LEGS = [
  { altitudeFt: 1000, headingDeg: 30, speedMps: 5, durationS: 60 },
  { altitudeFt: 2000, headingDeg: 60, speedMps: 4, durationS: 60 },
  { altitudeFt: 3000, headingDeg: 90, speedMps: 5, durationS: 60 },
];
const FIELD = { lat: 47.2, lon: 15.3 };

async function renderWithTarget(bearingDeg, legs = LEGS) {
  const app = await renderMapInFlight(legs);
  const [balloon] = getBasemapPositions('balloon');
  await emitBasemapEvent(
    'longPress',
    getDestination(balloon, bearingDeg, 3000),
  );
  return app;
}

describe('setting a target', () => {
  it('takes the position of a long press', async () => {
    await renderMapInFlight(LEGS);
    await emitBasemapEvent('longPress', FIELD);
    expect(getBasemapPositions('target')).toEqual([FIELD]);
  });

  it('shows the centre mark after "Set target"', async () => {
    await renderMapInFlight(LEGS);
    expect(screen.queryByLabelText('Map centre')).toBeNull();
    await pressControl('Set target');
    expect(screen.getByLabelText('Map centre')).toBeOnTheScreen();
  });

  it('moves it to the centre of the map with "Target here"', async () => {
    await renderWithTarget(60);
    await panBasemap(FIELD);
    await pressControl('Target here');
    expect(getBasemapPositions('target')).toEqual([FIELD]);
  });

  it('removes it with "Clear target"', async () => {
    await renderWithTarget(60);
    await pressControl('Clear target');
    expect(getBasemapValue('target')).toBe('');
  });

  it('restores it after a restart', async () => {
    const { phone } = await renderMapInFlight(LEGS);
    await emitBasemapEvent('longPress', FIELD);
    await relaunchApp(phone, WITH_BASEMAP);
    await openMap();
    expect(getBasemapPositions('target')).toEqual([FIELD]);
  });

  it('drops it when a new capture starts', async () => {
    const { runtime, playLegs } = await renderWithTarget(60);
    await runAndSettle(() => runtime.capture.startCapture());
    await playLegs(LEGS[0]);
    expect(getBasemapValue('target')).toBe('');
  });

  it('ignores a long press after Stop', async () => {
    const { runtime } = await renderMapInFlight(LEGS);
    await runAndSettle(() => runtime.capture.stopCapture());
    await emitBasemapEvent('longPress', FIELD);
    expect(getBasemapValue('target')).toBe('');
  });
});

describe('the target card', () => {
  it('gives the distance and the bearing', async () => {
    await renderWithTarget(60);
    expect(screen.getByText('3.0 km · 60°')).toBeOnTheScreen();
  });

  it('describes the best layer', async () => {
    await renderWithTarget(60);
    expect(screen.getByLabelText('2,000 ft')).toBeOnTheScreen();
    expect(screen.getByLabelText('1,000 ft below')).toBeOnTheScreen();
    expect(
      screen.getByText('Toward 60° · about 12 min · measured 1 min ago'),
    ).toBeOnTheScreen();
  });

  it('says by how much the present heading misses', async () => {
    await renderWithTarget(60);
    expect(
      screen.getByText('Present heading passes 1.5 km right'),
    ).toBeOnTheScreen();
  });

  it('switches to metres on a tap', async () => {
    await renderWithTarget(60);
    await pressControl('1,000 ft below');
    // On the metric grid the layer is at 600 m, and the balloon at 914 m.
    expect(screen.getByLabelText('314 m below')).toBeOnTheScreen();
  });

  it('says when the balloon is in the best layer', async () => {
    await renderWithTarget(89.8);
    expect(screen.getByText('Your layer')).toBeOnTheScreen();
    expect(screen.getByText('Present heading is on target')).toBeOnTheScreen();
  });

  it('gives the side and distance of a target out of reach', async () => {
    await renderWithTarget(120);
    expect(screen.getByText('Out of reach')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Toward 90° passes 1.5 km left/),
    ).toBeOnTheScreen();
  });

  it('suggests no layer for a target that is passed', async () => {
    await renderWithTarget(240);
    expect(screen.getByText('Target passed or upwind')).toBeOnTheScreen();
    expect(screen.queryByText('Best wind at')).toBeNull();
  });

  it('says "No layers yet" before launch', async () => {
    await renderWithTarget(60, [{ ...LEGS[0], speedMps: 0 }]);
    expect(screen.getByText('No layers yet')).toBeOnTheScreen();
  });

  it('shows no old guidance without GPS', async () => {
    const { advanceClock } = await renderWithTarget(60);
    await advanceClock(20_000);
    expect(screen.getByRole('heading', { name: 'No GPS' })).toBeOnTheScreen();
    expect(screen.queryByText('3.0 km · 60°')).toBeNull();
  });
});
