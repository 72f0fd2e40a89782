import { screen } from '@testing-library/react-native';
import { GesturePager } from '@windlayer/stand-ins/pager';
import { BackHandler } from 'react-native';
import { renderRunningApp, renderSeededApp } from '../support/main-page';
import {
  createClimb,
  createPhone,
  readStoredFlight,
  seedFlight,
} from '../support/phone';
import {
  pressControl,
  renderApp,
  runAndSettle,
  swipePager,
} from '../support/render-app';

afterEach(() => jest.restoreAllMocks());

describe('navigation', () => {
  it.each(['Graph', 'Map', 'Settings'])(
    'leads to %s and back to Main',
    async (name) => {
      await renderSeededApp([]);
      await pressControl(name);
      expect(screen.queryByRole('button', { name: 'START' })).toBeNull();
      await pressControl('Back to Main');
      expect(screen.getByRole('button', { name: 'START' })).toBeOnTheScreen();
    },
  );

  it('returns from the map to the Resume banner after a suspension', async () => {
    const app = await renderRunningApp();
    await pressControl('BG-OFF', 'switch');
    await pressControl('Map');
    await app.setAppState('background');
    await app.advanceClock(30 * 60_000);
    await app.setAppState('active');
    expect(
      screen.getByRole('button', { name: /Resume capture/ }),
    ).toBeOnTheScreen();
  });

  it("returns from the map to Main on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderSeededApp([]);
    await swipePager('left');
    const [, handleBackPress] = addListener.mock.lastCall;

    await runAndSettle(handleBackPress);

    expect(screen.getByRole('button', { name: 'START' })).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  async function renderCrashedApp() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    function FailingPager(props) {
      if (props.pageIndex === 2)
        throw new Error('Simulated render error on pageIndex 2');
      return <GesturePager {...props} />;
    }
    const app = await renderRunningApp({}, { PagerView: FailingPager });
    await pressControl('Map');
    return app;
  }

  it('does not interrupt capture', async () => {
    const app = await renderCrashedApp();
    await app.playLegs(...createClimb(3));
    expect(
      screen.getByText('This screen could not be shown'),
    ).toBeOnTheScreen();
    expect((await readStoredFlight(app.phone)).points).toHaveLength(3);
  });

  it('offers a way back to Main', async () => {
    await renderCrashedApp();
    await pressControl('Back to Main');
    expect(screen.getByRole('button', { name: 'RUNNING' })).toBeOnTheScreen();
  });
});

describe('the launch', () => {
  it('hides the splash screen', async () => {
    const hideSplashScreen = jest.fn();
    await renderApp(await createPhone(), { hideSplashScreen });
    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  it('matches the status bar to the stored theme', async () => {
    const setSystemAppearance = jest.fn();
    await renderApp(await createPhone({ theme: 'night' }), {
      setSystemAppearance,
    });
    expect(setSystemAppearance).toHaveBeenLastCalledWith({
      preference: 'night',
      isNight: true,
    });
  });

  it('can be retried once the disk has free space', async () => {
    const phone = await createPhone();
    phone.sqlDriver.setDiskFull(true);
    await renderApp(phone);
    phone.sqlDriver.setDiskFull(false);
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'START' })).toBeOnTheScreen();
  });

  it('tells the pilot about an unreadable database', async () => {
    const phone = await createPhone();
    phone.sqlDriver.importFile('flight.db', new Uint8Array(4096).fill(7));
    await renderApp(phone);
    expect(
      screen.getByText('The saved flight could not be read'),
    ).toBeOnTheScreen();
  });

  it('opens a stored flight on Main even if the settings are lost', async () => {
    const phone = await createPhone({ hasCompletedOnboarding: 'invalid' });
    await seedFlight(phone, createClimb(3));
    await renderApp(phone);
    expect(screen.getByText('3 altitudes')).toBeOnTheScreen();
  });
});

describe('a toast', () => {
  it('disappears by itself and does not return during the same outage', async () => {
    const app = await renderRunningApp();
    app.phone.sqlDriver.setDiskFull(true);
    await app.playLegs(...createClimb(1));
    expect(screen.getByText('The flight is not being saved')).toBeOnTheScreen();

    await runAndSettle(() => jest.advanceTimersByTime(10_000));
    await app.playLegs(...createClimb(2));
    expect(screen.queryByText('The flight is not being saved')).toBeNull();
  });

  it('that was raised in the background waits for the return', async () => {
    const app = await renderRunningApp();
    await pressControl('BG-OFF', 'switch');
    await app.setAppState('background');
    app.phone.sqlDriver.setDiskFull(true);
    await app.playLegs(...createClimb(1));
    await runAndSettle(() => jest.advanceTimersByTime(60_000));

    await app.setAppState('active');

    expect(screen.getByText('The flight is not being saved')).toBeOnTheScreen();
  });
});
