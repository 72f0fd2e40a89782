import { screen, within } from '@testing-library/react-native';
import { getDestination } from '@windlayer/domain';
import { selectSample } from '@windlayer/state';
import { renderGraphInFlight } from '../support/graph-page';
import { MINUTE_MS } from '../support/phone';
import { pressControl, runAndSettle } from '../support/render-app';

/** The balloon ends at 1,500 ft, heading north. */
const LEGS = [
  { altitudeFt: 1000, headingDeg: 340, speedMps: 4, durationS: 60 },
  { altitudeFt: 2000, headingDeg: 25, speedMps: 6, durationS: 60 },
  { altitudeFt: 1500, headingDeg: 0, speedMps: 5, durationS: 120 },
];

const getRow = (altitude) => within(screen.getByTestId(`layer ${altitude}`));
const listRowIds = () =>
  screen.getAllByTestId(/^layer /).map(({ props }) => props.testID);

describe('the layer table', () => {
  it('lists the highest layer first', async () => {
    await renderGraphInFlight('Layers', LEGS);

    expect(listRowIds()).toEqual(['layer 2,000', 'layer 1,500', 'layer 1,000']);
  });

  it("gives a layer's heading, turn, speed and age", async () => {
    await renderGraphInFlight('Layers', LEGS);

    expect(screen.getByTestId('layer 2,000')).toHaveTextContent(
      /25°25° R21.62 min$/,
    );
  });

  it('measures a left turn across north', async () => {
    await renderGraphInFlight('Layers', LEGS);

    expect(getRow('1,000').getByText('20° L')).toBeOnTheScreen();
  });

  it('shows no turn once capture has stopped', async () => {
    const app = await renderGraphInFlight('Layers', LEGS);

    await runAndSettle(() => app.runtime.capture.stopCapture());

    expect(getRow('1,000').getByText('—')).toBeOnTheScreen();
  });

  it('moves the mark of the own layer with the balloon', async () => {
    const app = await renderGraphInFlight('Layers', LEGS);
    expect(getRow('1,500').getByText('You')).toBeOnTheScreen();

    await app.playLegs({ altitudeFt: 1600, headingDeg: 0, speedMps: 5 });

    expect(getRow('1,600').getByText('You')).toBeOnTheScreen();
  });

  it('gives a becalmed balloon a row with no wind', async () => {
    await renderGraphInFlight('Layers', [
      ...LEGS,
      { altitudeFt: 1700, headingDeg: 0, speedMps: 0.1 },
    ]);

    expect(screen.getByTestId('layer 1,700')).toHaveTextContent(
      '1,700CalmYou——',
    );
  });

  it('shows the altitudes that were never flown', async () => {
    await renderGraphInFlight('Layers', LEGS);

    expect(screen.getByText('No readings 1,100 to 1,400 ft')).toBeOnTheScreen();
  });

  it('marks a layer outside the bounds', async () => {
    await renderGraphInFlight('Layers', LEGS, { upperFt: 1800 });

    expect(
      screen.getByRole('button', { name: '2,000 ft, outside the bounds' }),
    ).toBeOnTheScreen();
  });

  it('marks a layer over 15 minutes old', async () => {
    const app = await renderGraphInFlight('Layers', LEGS);

    await app.advanceClock(14 * MINUTE_MS);

    expect(
      screen.getByRole('button', { name: '2,000 ft, old reading' }),
    ).toBeOnTheScreen();
  });

  it("marks the target's best layer", async () => {
    const { runtime } = await renderGraphInFlight('Layers', LEGS);
    const target = getDestination(
      selectSample(runtime.store.getState()),
      24,
      3000,
    );

    await runAndSettle(() => runtime.capture.setTarget(target));

    expect(getRow('2,000').getByText('Best')).toBeOnTheScreen();
  });

  it('changes to the 30 m grid on a tap on an altitude', async () => {
    await renderGraphInFlight('Layers', LEGS);

    await pressControl('1,500 ft, your layer');

    expect(listRowIds()).toEqual(['layer 600', 'layer 450', 'layer 300']);
  });

  it('switches to knots on a tap on a speed', async () => {
    await renderGraphInFlight('Layers', LEGS);

    await pressControl('21.6 km/h');

    expect(getRow('2,000').getByText('11.7')).toBeOnTheScreen();
  });

  it('mounts only the rows around the balloon in a flight of 200 layers', async () => {
    const climb = Array.from({ length: 200 }, (_, index) => ({
      altitudeFt: index * 100,
      headingDeg: 90,
      speedMps: 5,
    }));
    const descent = {
      altitudeFt: 10_000,
      headingDeg: 90,
      speedMps: 5,
      durationS: 600,
    };

    await renderGraphInFlight('Layers', [...climb, descent]);

    expect(getRow('10,000').getByText('You')).toBeOnTheScreen();
    expect(listRowIds().length).toBeLessThan(30);
  });
});
