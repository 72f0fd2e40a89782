import { screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { CONTENT_SIZE, renderGraphInFlight } from '../support/graph-page';
import { MINUTE_MS } from '../support/phone';
import { pressControl, runAndSettle } from '../support/render-app';

const LEGS = [
  { altitudeFt: 1000, headingDeg: 340, speedMps: 4 },
  { altitudeFt: 1500, headingDeg: 0, speedMps: 5 },
  { altitudeFt: 2000, headingDeg: 20, speedMps: 6 },
];

/** The horizontal positions of the dots of one age class, lowest altitude first. */
function listDotXs(ageClass) {
  const path = screen
    .queryAllByTestId(`${ageClass}-points`)
    .map(({ props }) => props.d)
    .join('');
  return [...path.matchAll(/M(\d+)/g)].map((match) => Number(match[1]));
}

function tapPlotBottomLeft() {
  const point = { x: 0, y: CONTENT_SIZE.height };
  return runAndSettle(() =>
    fireGestureHandler(
      getByGestureTestId('plot tap'),
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({
        state,
        ...point,
      })),
    ),
  );
}

describe('the plot', () => {
  it('draws winds from 340° to 20° from left to right', async () => {
    await renderGraphInFlight('Heading', LEGS);

    const [westX, northX, eastX] = listDotXs('fresh');

    expect(westX).toBeLessThan(northX);
    expect(northX).toBeLessThan(eastX);
  });

  it('adds a dot when a fix arrives', async () => {
    const app = await renderGraphInFlight('Speed', LEGS);

    await app.playLegs({ altitudeFt: 2100, headingDeg: 20, speedMps: 6 });

    expect(listDotXs('fresh')).toHaveLength(4);
  });

  it('draws readings over 15 minutes old as stale', async () => {
    const app = await renderGraphInFlight('Heading', LEGS);

    await app.advanceClock(16 * MINUTE_MS);

    expect(listDotXs('stale')).toHaveLength(3);
    expect(listDotXs('fresh')).toHaveLength(0);
  });

  it('marks the present altitude only while capture runs', async () => {
    const app = await renderGraphInFlight('Heading', LEGS);
    expect(screen.getByTestId('present-altitude')).toBeOnTheScreen();

    await runAndSettle(() => app.runtime.capture.stopCapture());

    expect(screen.queryByTestId('present-altitude')).toBeNull();
  });

  it('shades the altitudes between the bounds', async () => {
    await renderGraphInFlight('Heading', LEGS, {
      lowerFt: 1400,
      upperFt: 2000,
    });

    const { y, height } = screen.getByTestId('plot-bounds').props;

    expect(screen.getByText('2,000')).toHaveStyle({ top: y });
    expect(screen.getByText('1,400')).toHaveStyle({ top: y + height });
  });

  it('returns to the empty state when a new capture starts', async () => {
    const app = await renderGraphInFlight('Heading', LEGS);

    await runAndSettle(() => app.runtime.capture.startCapture());

    expect(screen.getByText('No data captured yet.')).toBeOnTheScreen();
  });

  it('switches to metres on a tap on the altitude axis', async () => {
    await renderGraphInFlight('Heading', LEGS);

    await pressControl('Altitude axis in ft');

    expect(
      screen.getByRole('button', { name: 'Altitude axis in m' }),
    ).toHaveTextContent(/500/);
  });

  it('switches to knots on a tap on the speed axis', async () => {
    await renderGraphInFlight('Speed', LEGS);

    await pressControl('Speed axis in km/h');

    expect(screen.getByText('Speed in kn')).toBeOnTheScreen();
  });

  it('shows the altitude, heading, speed and time of the bin nearest to a tap', async () => {
    await renderGraphInFlight('Heading', LEGS);

    await tapPlotBottomLeft();

    expect(screen.getByTestId('bin-readout')).toHaveTextContent(
      /1,000 ft340°14.4 km\/hCaptured 07:00:10/,
    );
  });

  it('forgets the touched bin when a new capture starts', async () => {
    const app = await renderGraphInFlight('Heading', LEGS);
    await tapPlotBottomLeft();

    await runAndSettle(() => app.runtime.capture.startCapture());
    await app.playLegs(...LEGS);

    expect(screen.queryByTestId('bin-readout')).toBeNull();
  });

  it('hides the touched bin on a tap on its close button', async () => {
    await renderGraphInFlight('Heading', LEGS);
    await tapPlotBottomLeft();

    await pressControl('Close reading');

    expect(screen.queryByTestId('bin-readout')).toBeNull();
  });
});

describe('the steering limits', () => {
  it('gives the heading, altitude and age of each limit across north', async () => {
    await renderGraphInFlight('Heading', LEGS);

    expect(screen.getByTestId('Furthest left')).toHaveTextContent(
      /340°1,000 ftjust now/,
    );
    expect(screen.getByTestId('Furthest right')).toHaveTextContent(
      /20°2,000 ftjust now/,
    );
  });

  it('ignores layers outside the bounds', async () => {
    await renderGraphInFlight('Heading', LEGS, { lowerFt: 1200 });

    expect(
      within(screen.getByTestId('Furthest left')).getByText('0°'),
    ).toBeOnTheScreen();
  });

  it('says so when the layers reach all directions', async () => {
    await renderGraphInFlight('Heading', [
      ...LEGS,
      { altitudeFt: 2500, headingDeg: 180, speedMps: 3 },
    ]);

    expect(screen.getByText('All directions')).toBeOnTheScreen();
  });

  it('says so when all directions rest on old layers', async () => {
    await renderGraphInFlight('Heading', [
      ...LEGS,
      { altitudeFt: 2500, headingDeg: 180, speedMps: 3, durationS: 1000 },
    ]);

    expect(
      screen.getByText('This rests on layers over 15 min old.'),
    ).toBeOnTheScreen();
  });

  it('says so when no layer is inside the bounds', async () => {
    await renderGraphInFlight('Heading', LEGS, { lowerFt: 5000 });

    expect(screen.getByText('No layers inside the bounds')).toBeOnTheScreen();
  });
});
