import { screen } from '@testing-library/react-native';
import { createPhone } from '../support/phone';
import { pressControl, relaunchApp, renderApp } from '../support/render-app';

async function renderFirstLaunch() {
  const phone = await createPhone({ hasCompletedOnboarding: false });
  phone.locationSource.setAccess({ status: 'denied' });
  await renderApp(phone);
  return phone;
}

describe('first launch', () => {
  it('explains location before the system prompt', async () => {
    const phone = await renderFirstLaunch();

    expect(
      screen.getByText(/Your location gives the heading and speed/),
    ).toBeOnTheScreen();
    expect((await phone.locationSource.getAccess()).status).toBe('denied');
  });

  it('carries the battery and navigation warnings', async () => {
    await renderFirstLaunch();

    expect(screen.getByText(/raises battery use/)).toBeOnTheScreen();
    expect(
      screen.getByText(/does not replace official navigation rules/),
    ).toBeOnTheScreen();
  });

  it('leads to an enabled Start when location is allowed', async () => {
    await renderFirstLaunch();

    await pressControl('Allow location');

    expect(screen.getByRole('button', { name: 'START' })).toBeEnabled();
  });

  it('leads to the banner when the system prompt is refused', async () => {
    const phone = await renderFirstLaunch();
    phone.locationSource.grantsForegroundPermission = false;

    await pressControl('Allow location');

    expect(
      screen.getByText('Location needed to capture wind'),
    ).toBeOnTheScreen();
  });

  it('leads to the banner after Not now', async () => {
    await renderFirstLaunch();

    await pressControl('Not now');

    expect(
      screen.getByText('Location needed to capture wind'),
    ).toBeOnTheScreen();
  });

  it('does not return after a restart', async () => {
    const phone = await renderFirstLaunch();
    await pressControl('Not now');

    await relaunchApp(phone);

    expect(screen.getByRole('button', { name: 'START' })).toBeOnTheScreen();
  });
});
