import { screen } from '@testing-library/react-native';
import { renderRunningApp, renderSeededApp } from '../support/main-page';
import {
  createClimb,
  createPhone,
  MINUTE_MS,
  readStoredFlight,
} from '../support/phone';
import {
  pressControl,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../support/render-app';

const expectRunning = () =>
  expect(screen.getByRole('button', { name: 'RUNNING' })).toBeOnTheScreen();

describe('Stop', () => {
  it('freezes the elapsed time', async () => {
    const app = await renderRunningApp();
    await app.advanceClock(65_000);
    await pressControl('RUNNING');
    await pressControl('Stop');
    await app.advanceClock(MINUTE_MS);
    expect(screen.getByText('0:01:05')).toBeOnTheScreen();
  });

  it('can be declined', async () => {
    await renderRunningApp();
    await pressControl('RUNNING');
    await pressControl('Keep running');
    expectRunning();
  });
});

describe('the Start confirmation', () => {
  it('keeps the flight on Cancel', async () => {
    const { phone } = await renderSeededApp(createClimb(3));
    await pressControl('START');
    await pressControl('Cancel');
    expect((await readStoredFlight(phone)).points).toHaveLength(3);
  });

  it('continues a flight that was just stopped, with its bins', async () => {
    await renderSeededApp(createClimb(3));
    await pressControl('START');
    await pressControl('Continue this flight');
    expectRunning();
    expect(screen.getByText('3 altitudes')).toBeOnTheScreen();
  });

  it('does not offer to continue after 30 minutes', async () => {
    const app = await renderSeededApp(createClimb(3));
    await app.advanceClock(31 * MINUTE_MS);
    await pressControl('START');
    expect(screen.getByText('Clear and start')).toBeOnTheScreen();
    expect(screen.queryByText('Continue this flight')).toBeNull();
  });

  it('withdraws the offer to continue while it is open', async () => {
    const app = await renderSeededApp(createClimb(3));
    await pressControl('START');
    await app.advanceClock(31 * MINUTE_MS);
    expect(screen.queryByText('Continue this flight')).toBeNull();
  });

  it('exports the flight and stays open', async () => {
    const { phone } = await renderSeededApp(createClimb(3));
    await pressControl('START');
    await pressControl('Export GPX first');
    expect(phone.fileExporter.sharedFiles).toHaveLength(1);
    expect(screen.getByText('Clear and start')).toBeOnTheScreen();
  });
});

describe('the BG switch', () => {
  it('turns orange when the permission is granted', async () => {
    await renderRunningApp();
    await pressControl('BG-OFF', 'switch');
    expect(screen.getByRole('switch', { name: 'BG-ON' })).toHaveStyle({
      backgroundColor: '#FF9F1C',
    });
  });

  it('reverts with a toast when the permission is refused', async () => {
    const { phone } = await renderRunningApp();
    phone.locationSource.grantsBackgroundPermission = false;
    await pressControl('BG-OFF', 'switch');
    expect(screen.getByRole('switch', { name: 'BG-OFF' })).not.toBeChecked();
    expect(screen.getByText('Background capture stays off')).toBeOnTheScreen();
  });

  it('while off, reports the length of the pause on return', async () => {
    const app = await renderRunningApp();
    await app.setAppState('background');
    await app.advanceClock(4 * MINUTE_MS);
    await app.setAppState('active');
    expect(screen.getByText('Capture was paused for 4 min')).toBeOnTheScreen();
  });
});

describe('a banner', () => {
  it.each([
    ['blocked', /Location needed to capture wind/],
    ['approximate', /Turn on precise location/],
    ['servicesOff', /Location is switched off/],
  ])(
    'for location status %s names the cause and opens the system settings',
    async (status, name) => {
      const { phone } = await renderRunningApp();
      await runAndSettle(() => phone.locationSource.setAccess({ status }));
      await pressControl(name);
      expect(phone.locationSource.openedSettingsPages).toEqual([status]);
    },
  );

  it('asks for permission if it was never requested', async () => {
    const phone = await createPhone();
    phone.locationSource.setAccess({ status: 'denied' });
    await renderApp(phone);
    await pressControl(/Location needed/);
    expect(screen.getByRole('button', { name: 'START' })).toBeEnabled();
  });

  it('resumes a flight whose process died long ago, with its bins', async () => {
    const app = await renderRunningApp();
    await app.playLegs(...createClimb(3));
    app.phone.clock.setTime(app.phone.clock.now() + 40 * MINUTE_MS);
    await relaunchApp(app.phone);
    await pressControl(/Resume capture/);
    expectRunning();
    expect(screen.getByText('3 altitudes')).toBeOnTheScreen();
  });
});

describe('the landing prompt', () => {
  async function renderLandedApp() {
    const app = await renderRunningApp();
    const flight = [1000, 1400, 1000].map((altitudeFt) => ({
      altitudeFt,
      headingDeg: 90,
      speedMps: 5,
    }));
    await app.playLegs(
      ...flight,
      ...Array(32).fill({ altitudeFt: 1000, headingDeg: 0, speedMps: 0 }),
    );
    return app;
  }

  it('stops capture on request', async () => {
    const { phone } = await renderLandedApp();
    await pressControl('Stop capture');
    expect((await readStoredFlight(phone)).session.state).toBe('stopped');
  });

  it('leaves capture running when dismissed', async () => {
    await renderLandedApp();
    await pressControl('Dismiss');
    expect(screen.queryByText('Landed?')).toBeNull();
    expectRunning();
  });
});
