import { screen } from '@testing-library/react-native';
import {
  dragWheel,
  getWheel,
  renderRunningApp,
  tapWheel,
} from '../support/main-page';
import { createPhone } from '../support/phone';
import { pressControl, relaunchApp, renderApp } from '../support/render-app';

async function renderSettings(settings = {}) {
  const app = await renderApp(await createPhone(settings));
  await pressControl('Settings');
  return app;
}

/** The pilot leaves Settings open, and returns with location in the state `status`. */
async function renderSettingsWithStatus(status) {
  const app = await renderSettings();
  await app.setAppState('background');
  app.phone.locationSource.setAccess({ status });
  await app.setAppState('active');
  return app;
}

describe('the default bounds', () => {
  it("move Main's bounds when they are saved", async () => {
    await renderSettings();
    await pressControl('Edit default bounds');
    await dragWheel('Default lower bound', 10);

    await pressControl('Save');

    await pressControl('Back to Main');
    expect(getWheel('Lower bound')).toHaveAccessibilityValue({
      text: '500 ft',
    });
  });

  it('stay as they were after Cancel', async () => {
    await renderSettings();
    await pressControl('Edit default bounds');
    await tapWheel('Default lower bound', 'increment');

    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: '0 ft' })).toBeOnTheScreen();
  });

  it('refuse a lower bound that reaches the upper one, and say why', async () => {
    await renderSettings({ defaultLowerFt: 950, defaultUpperFt: 1000 });
    await pressControl('Edit default bounds');

    await tapWheel('Default lower bound', 'increment');

    expect(getWheel('Default lower bound')).toHaveAccessibilityValue({
      text: '950 ft',
    });
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Lower must stay below upper.',
    );
  });

  it('withdraw the reason after a valid change', async () => {
    await renderSettings({ defaultLowerFt: 950, defaultUpperFt: 1000 });
    await pressControl('Edit default bounds');
    await tapWheel('Default upper bound', 'decrement');

    await tapWheel('Default upper bound', 'increment');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the sample interval', () => {
  it.each([
    [1, 'Shorter interval'],
    [10, 'Longer interval'],
  ])('ends at %d s', async (sampleIntervalS, name) => {
    await renderSettings({ sampleIntervalS });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('applies to a running capture', async () => {
    const app = await renderRunningApp();
    await pressControl('Settings');
    await pressControl('Longer interval');
    await pressControl('Back to Main');

    await app.playLegs(
      ...[1000, 1010, 1020].map((altitudeFt) => ({
        altitudeFt,
        headingDeg: 90,
        speedMps: 5,
        durationS: 2,
      })),
    );

    expect(screen.getByText('2 altitudes')).toBeOnTheScreen();
  });
});

describe('background location', () => {
  it('reads as allowed after the pilot grants it', async () => {
    await renderSettings();

    await pressControl('Allow background location');

    expect(screen.getByText('Allowed all the time')).toBeOnTheScreen();
  });

  it('keeps its status after the pilot refuses it', async () => {
    const { phone } = await renderSettings();
    phone.locationSource.grantsBackgroundPermission = false;

    await pressControl('Allow background location');

    expect(screen.getByText('Only while using the app')).toBeOnTheScreen();
  });

  it('offers no request while only the system settings can help', async () => {
    await renderSettingsWithStatus('blocked');

    expect(
      screen.queryByRole('button', { name: 'Allow background location' }),
    ).toBeNull();
  });

  it('links to the system settings', async () => {
    const { phone } = await renderSettingsWithStatus('servicesOff');

    await pressControl('Open system settings');

    expect(phone.locationSource.openedSettingsPages).toEqual(['servicesOff']);
  });
});

describe('Settings', () => {
  it.each(['Night', 'Metres', 'Knots'])(
    'keeps %s after a restart',
    async (name) => {
      const { phone } = await renderSettings();
      await pressControl(name, 'radio');

      await relaunchApp(phone);

      await pressControl('Settings');
      expect(screen.getByRole('radio', { name })).toBeChecked();
    },
  );

  it('carries the battery and navigation warnings', async () => {
    await renderSettings();

    expect(screen.getByText(/raises battery use/)).toBeOnTheScreen();
    expect(
      screen.getByText(/does not replace official navigation rules/),
    ).toBeOnTheScreen();
  });

  it('shows the version', async () => {
    await renderSettings();

    expect(screen.getByText('Windlayer 1.2.3')).toBeOnTheScreen();
  });
});
