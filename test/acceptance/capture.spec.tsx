import { screen } from '@testing-library/react-native';
import {
  getReadout,
  renderRunningApp,
  renderSeededApp,
} from '../support/main-page';
import {
  createClimb,
  createPhone,
  MINUTE_MS,
  readStoredFlight,
} from '../support/phone';
import { pressControl, renderApp } from '../support/render-app';

it('1: Start on a fresh install shows RUNNING, counts up from zero and has no bins', async () => {
  const phone = await createPhone({ hasCompletedOnboarding: false });
  const app = await renderApp(phone);
  await pressControl('Allow location');

  await pressControl('START');

  expect(screen.getByRole('button', { name: 'RUNNING' })).toBeOnTheScreen();
  expect(screen.getByText('0 altitudes')).toBeOnTheScreen();
  expect(screen.getByText('0:00:00')).toBeOnTheScreen();
  await app.advanceClock(3000);
  expect(screen.getByText('0:00:03')).toBeOnTheScreen();
});

it('2: a second fix at the same altitude overwrites its bin', async () => {
  const app = await renderRunningApp();

  await app.playLegs(
    { altitudeFt: 1000, headingDeg: 90, speedMps: 5 },
    { altitudeFt: 1000, headingDeg: 100, speedMps: 5 },
  );

  expect(screen.getByText('1 altitude')).toBeOnTheScreen();
  expect(getReadout().getByText('100° T')).toBeOnTheScreen();
});

it('7: a confirmed Start clears the bins and the track', async () => {
  const { phone } = await renderSeededApp(createClimb(20));

  await pressControl('START');
  expect(
    screen.getByText('Clear 20 altitudes and start new capture?'),
  ).toBeOnTheScreen();
  await pressControl('Clear and start');

  expect(screen.getByText('0 altitudes')).toBeOnTheScreen();
  expect(await readStoredFlight(phone)).toMatchObject({ bins: [], points: [] });
});

it.each([
  ['running', false],
  ['frozen', true],
])(
  '8: 30 minutes in the background without a fix suspend capture, with timers %s',
  async (_name, areTimersFrozen) => {
    const app = await renderRunningApp();
    await pressControl('BG-OFF', 'switch');
    await app.setAppState('background');
    app.phone.clock.areTimersFrozen = areTimersFrozen;

    await app.advanceClock(30 * MINUTE_MS);
    await app.setAppState('active');

    expect((await readStoredFlight(app.phone)).session.state).toBe('suspended');
    expect(screen.getByText('Resume capture')).toBeOnTheScreen();
  },
);

it('10: refused permission disables Start and shows the banner', async () => {
  const phone = await createPhone();
  phone.locationSource.setAccess({ status: 'blocked' });

  await renderApp(phone);

  expect(screen.getByRole('button', { name: 'START' })).toBeDisabled();
  expect(screen.getByText('Location needed to capture wind')).toBeOnTheScreen();
});
