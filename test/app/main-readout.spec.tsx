import { screen } from '@testing-library/react-native';
import { getDestination } from '@windlayer/domain';
import { AccessibilityInfo } from 'react-native';
import {
  getInfoField,
  getNowStrip,
  getReadout,
  renderRunningApp,
  renderSeededApp,
  tapWheel,
} from '../support/main-page';
import { MINUTE_MS } from '../support/phone';
import { pressControl, runAndSettle } from '../support/render-app';

const EAST_AT_1000_FT = { altitudeFt: 1000, headingDeg: 90, speedMps: 5 };
const WINDS_ACROSS_NORTH = [
  { altitudeFt: 1000, headingDeg: 330, speedMps: 5 },
  { altitudeFt: 1400, headingDeg: 358, speedMps: 5 },
  { altitudeFt: 1800, headingDeg: 2, speedMps: 5 },
  { altitudeFt: 2200, headingDeg: 25, speedMps: 5 },
];

describe('the readout', () => {
  it('shows a dash for a band without bins', async () => {
    await renderSeededApp([{ ...EAST_AT_1000_FT, altitudeFt: 1051 }]);
    expect(getReadout().getByText('—')).toBeOnTheScreen();
  });

  it('offers to go to the altitude of the balloon from an empty band', async () => {
    const app = await renderRunningApp();
    await app.playLegs(
      { ...EAST_AT_1000_FT, altitudeFt: 5000 },
      { ...EAST_AT_1000_FT, altitudeFt: 5310 },
    );
    await pressControl('Go to my altitude');
    expect(getReadout().getByText('Heading at 5,300 ft')).toBeOnTheScreen();
  });

  it('offers to go to the nearest bin after the flight', async () => {
    await renderSeededApp(
      [5000, 5310].map((altitudeFt) => ({ ...EAST_AT_1000_FT, altitudeFt })),
    );
    await pressControl('Go to nearest wind');
    expect(getReadout().getByText('Heading at 5,000 ft')).toBeOnTheScreen();
  });

  it('ignores the bounds', async () => {
    await renderSeededApp([EAST_AT_1000_FT], { lowerFt: 2000 });
    expect(getReadout().getByText('90° T')).toBeOnTheScreen();
  });

  it('ages while no fix arrives', async () => {
    const app = await renderSeededApp([EAST_AT_1000_FT]);
    await app.advanceClock(3 * MINUTE_MS);
    expect(getReadout().getByText('Toward E · 3 min ago')).toBeOnTheScreen();
  });

  it('highlights an age over 15 minutes', async () => {
    const app = await renderSeededApp([EAST_AT_1000_FT]);
    await app.advanceClock(16 * MINUTE_MS);
    expect(getReadout().getByText('16 min ago')).toBeOnTheScreen();
  });

  it('is marked Variable when the headings cancel out', async () => {
    await renderSeededApp([
      EAST_AT_1000_FT,
      { altitudeFt: 1010, headingDeg: 270, speedMps: 5 },
    ]);
    expect(getReadout().getByText(/^Variable/)).toBeOnTheScreen();
  });

  it('adds the latest wind when it has shifted from the average', async () => {
    await renderSeededApp([
      EAST_AT_1000_FT,
      { altitudeFt: 1001, headingDeg: 130, speedMps: 5, durationS: 3600 },
    ]);
    expect(getReadout().getByText('110° T')).toBeOnTheScreen();
    expect(getReadout().getByText('Latest 130°')).toBeOnTheScreen();
  });

  it('adds nothing while the latest wind is within 10° of the average', async () => {
    await renderSeededApp([
      EAST_AT_1000_FT,
      { altitudeFt: 1001, headingDeg: 105, speedMps: 5, durationS: 3600 },
    ]);
    expect(getReadout().queryByText(/Latest/)).toBeNull();
  });
});

describe('the Now strip', () => {
  it('shows the latest sample', async () => {
    const app = await renderRunningApp();
    await app.playLegs({ altitudeFt: 2498, headingDeg: 12, speedMps: 5 });
    expect(screen.getByTestId('now-strip')).toHaveTextContent(
      /2,498 ft12°18.0 km\/h/,
    );
  });

  it('shows a steady descent with its rate', async () => {
    const app = await renderRunningApp();
    await app.playLegs(
      ...[1200, 1150, 1100, 1050, 1000].map((altitudeFt) => ({
        ...EAST_AT_1000_FT,
        altitudeFt,
      })),
    );
    expect(
      getNowStrip().getByLabelText('Descending at 300 ft/min'),
    ).toBeOnTheScreen();
  });

  it('does not read Level while the climb rate is unknown', async () => {
    const app = await renderRunningApp();
    await app.playLegs(EAST_AT_1000_FT);
    expect(getNowStrip().queryByText('Level')).toBeNull();
  });

  it('reads Calm under 0.5 m/s', async () => {
    const app = await renderRunningApp();
    await app.playLegs({ ...EAST_AT_1000_FT, speedMps: 0.4 });
    expect(getNowStrip().getByText('Calm')).toBeOnTheScreen();
  });

  it('replaces its values with dashes and a No GPS badge after 15 s', async () => {
    const app = await renderRunningApp();
    await app.playLegs(EAST_AT_1000_FT);
    await app.advanceClock(15_000);
    expect(getNowStrip().getByText('No GPS')).toBeOnTheScreen();
    expect(getNowStrip().getAllByText('—')).toHaveLength(3);
  });
});

describe('a query', () => {
  it('reports No data in range outside the bounds', async () => {
    await renderSeededApp([EAST_AT_1000_FT], { lowerFt: 2000 });
    await pressControl('Speed−');
    expect(getInfoField().getByText('No data in range')).toBeOnTheScreen();
  });

  it('keeps its result when a better bin arrives', async () => {
    const app = await renderRunningApp();
    await app.playLegs(EAST_AT_1000_FT);
    await pressControl('Speed+');
    await app.playLegs({ altitudeFt: 1100, headingDeg: 90, speedMps: 7 });
    expect(getInfoField().getByText('1,000 ft')).toBeOnTheScreen();
  });

  it('is cleared, with its capture time, by a change of the bounds', async () => {
    await renderSeededApp([EAST_AT_1000_FT]);
    await pressControl('Speed+');
    await tapWheel('Lower bound', 'increment');
    expect(getInfoField().queryByText('1,000 ft')).toBeNull();
    expect(screen.queryByText(/^Captured/)).toBeNull();
  });

  it.each([
    ['Heading−', '2°', 'Left limit 330° at 1,000 ft · now'],
    ['Heading+', '358°', 'Right limit 25° at 2,200 ft · now'],
  ])(
    '%s adds the true limit when the winds cross north',
    async (button, rawHeading, limit) => {
      await renderSeededApp(WINDS_ACROSS_NORTH);
      await pressControl(button);
      expect(getInfoField().getByText(rawHeading)).toBeOnTheScreen();
      expect(getInfoField().getByText(limit)).toBeOnTheScreen();
    },
  );

  it('adds the limit when the bins cross north but their layer does not', async () => {
    await renderSeededApp([
      { altitudeFt: 1000, headingDeg: 358, speedMps: 5 },
      { altitudeFt: 1010, headingDeg: 20, speedMps: 5 },
    ]);
    await pressControl('Heading−');
    expect(getInfoField().getByText(/^Left limit/)).toBeOnTheScreen();
  });

  it('adds no limit when the winds inside the bounds do not cross north', async () => {
    await renderSeededApp(WINDS_ACROSS_NORTH, { lowerFt: 1700 });
    await pressControl('Heading−');
    expect(getInfoField().queryByText(/limit/)).toBeNull();
  });
});

it('shows the best layer and the bearing of a target', async () => {
  const app = await renderRunningApp();
  await app.playLegs(...WINDS_ACROSS_NORTH);
  const { sample } = app.runtime.store.getState().live;

  await runAndSettle(() =>
    app.runtime.capture.setTarget(getDestination(sample, 333, 3000)),
  );

  expect(screen.getByText('Best 1,000 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Target bearing 333°')).toBeOnTheScreen();
});

describe('the dial', () => {
  const queryMark = (testId) =>
    screen.queryByTestId(testId, { includeHiddenElements: true });

  it('shades the sector between the steering limits', async () => {
    await renderSeededApp(WINDS_ACROSS_NORTH);
    // From 330° to 25° on a circle of radius 100, with y pointing down.
    expect(queryMark('dial-fresh-sector').props.d).toMatch(
      /^M0 0L-50.0 -86.6A.* 42.3 -90.6Z$/,
    );
  });

  it('keeps only the faint sector once every layer is old', async () => {
    const app = await renderSeededApp(WINDS_ACROSS_NORTH);
    await app.advanceClock(16 * MINUTE_MS);
    expect(queryMark('dial-sector')).not.toBeNull();
    expect(queryMark('dial-fresh-sector')).toBeNull();
  });

  it('marks a target', async () => {
    const app = await renderRunningApp();
    await app.playLegs(...WINDS_ACROSS_NORTH);
    await runAndSettle(() =>
      app.runtime.capture.setTarget({ lat: 47.2, lon: 15.2 }),
    );
    expect(queryMark('dial-target')).not.toBeNull();
  });
});

it('tells a screen reader the result of a query', async () => {
  await renderSeededApp([EAST_AT_1000_FT]);
  await pressControl('Speed+');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Highest speed: 1,000 ft, 90°, 18.0 km/h',
  );
});
