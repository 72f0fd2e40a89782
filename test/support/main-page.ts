import { fireEvent, screen, within } from '@testing-library/react-native';
import { createPhone, seedFlight } from './phone';
import {
  dragGesture,
  pressControl,
  renderApp,
  runAndSettle,
} from './render-app';

const WHEEL_ROW_HEIGHT = 48;

export const getReadout = () => within(screen.getByTestId('readout'));
export const getNowStrip = () => within(screen.getByTestId('now-strip'));
export const getInfoField = () => within(screen.getByTestId('info-field'));
export const getWheel = (name) => screen.getByRole('adjustable', { name });

/** `area` is 'increment' (the row above), 'activate' (the selected row) or 'decrement'. */
export function tapWheel(name, area) {
  return runAndSettle(() =>
    fireEvent.press(
      screen.getByTestId(`${name} ${area}`, { includeHiddenElements: true }),
    ),
  );
}

/** A positive `rowCount` drags down, which selects a higher altitude. */
export function dragWheel(name, rowCount, velocityY = 0) {
  return dragGesture(`${name} drag`, {
    y: rowCount * WHEEL_ROW_HEIGHT,
    velocityY,
  });
}

/** The app on Main, with a stopped flight of one bin per leg. */
export async function renderSeededApp(legs, settings = {}) {
  const phone = await createPhone(settings);
  await seedFlight(phone, legs);
  return renderApp(phone);
}

/** The app on Main, just after a tap on Start. */
export async function renderRunningApp(settings = {}, overrides = {}) {
  const app = await renderApp(await createPhone(settings), overrides);
  await pressControl('START');
  return app;
}
