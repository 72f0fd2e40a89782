import { screen } from '@testing-library/react-native';
import { openMap, renderMapInFlight } from '../support/map-page';
import { createClimb, createPhone } from '../support/phone';
import { pressControl, renderApp } from '../support/render-app';

/** Makes the write of the track points hang, as on slow storage. */
function blockAppends({ fileExporter }) {
  jest.spyOn(fileExporter, 'appendFile').mockReturnValue(new Promise(() => {}));
}

it('is disabled while the track is empty', async () => {
  await renderApp(await createPhone());
  await openMap();
  expect(screen.getByRole('button', { name: 'Export GPX' })).toBeDisabled();
});

it('shows progress while the file is written', async () => {
  const { phone } = await renderMapInFlight(createClimb(3));
  blockAppends(phone);
  await pressControl('Export GPX');
  expect(screen.getByRole('button', { name: /0%/ })).toBeBusy();
});

it('keeps capturing while the file is written', async () => {
  const { phone, playLegs, runtime } = await renderMapInFlight(createClimb(3));
  blockAppends(phone);
  await pressControl('Export GPX');
  await playLegs(...createClimb(1));
  expect(runtime.store.getState().flight.summary.pointCount).toBe(4);
});

it('shows a toast, shares nothing and leaves no file after a failed write', async () => {
  const { phone } = await renderMapInFlight(createClimb(20));
  // The header fits, and the points do not.
  phone.fileExporter.maxFileLength = 1000;
  await pressControl('Export GPX');
  expect(
    screen.getByText('The GPX file could not be written'),
  ).toBeOnTheScreen();
  expect(phone.fileExporter.sharedFiles).toEqual([]);
  expect(phone.fileExporter.files.size).toBe(0);
});
