import { fireEvent, screen } from '@testing-library/react-native';
import { FakeTrackMapView } from './FakeTrackMapView';
import { createPhone } from './phone';
import { renderApp, runAndSettle, swipePager } from './render-app';

export const WITH_BASEMAP = { TrackMapView: FakeTrackMapView };

/** The basemap is hidden from screen readers until it has loaded. */
const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Swipes from Main to Map, and lays the map out. */
export async function openMap() {
  await swipePager('left');
  await runAndSettle(() =>
    fireEvent(screen.getByTestId('map-viewport'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 500 } },
    }),
  );
}

/** Starts a capture, plays `legs` and opens Map. */
export async function renderMapInFlight(legs, overrides = WITH_BASEMAP) {
  const app = await renderApp(await createPhone(), overrides);
  await runAndSettle(() => app.runtime.capture.startCapture());
  await app.playLegs(...legs);
  await openMap();
  return app;
}

export function emitBasemapEvent(eventName, ...args) {
  return runAndSettle(() =>
    fireEvent(
      screen.getByTestId('basemap', INCLUDE_HIDDEN),
      eventName,
      ...args,
    ),
  );
}

/** `name` is 'style', 'zoom', 'centre' or the ID of a shape or marker. */
export function getBasemapValue(name) {
  return screen.getByTestId(`basemap-${name}`, INCLUDE_HIDDEN).props.children;
}

export function getBasemapPositions(name) {
  return getBasemapValue(name)
    .split(' ')
    .filter(Boolean)
    .map((pair) => pair.split(',').map(Number))
    .map(([lat, lon]) => ({ lat, lon }));
}

export async function panBasemap(centre) {
  const zoom = getBasemapValue('zoom');
  await emitBasemapEvent('gestureStart');
  await emitBasemapEvent('cameraChange', { centre, zoom });
}
