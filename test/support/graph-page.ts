import { fireEvent, screen } from '@testing-library/react-native';
import { renderRunningApp } from './main-page';
import { pressControl, runAndSettle, swipePager } from './render-app';

export const CONTENT_SIZE = { width: 300, height: 480 };

/** Selects 'Heading', 'Speed' or 'Layers' on Graph, and lays it out. */
async function selectGraphView(name) {
  await pressControl(name, 'radio');
  const frame = screen.getByTestId(
    name === 'Layers' ? 'table-frame' : 'plot-frame',
  );
  await runAndSettle(() =>
    fireEvent(frame, 'layout', { nativeEvent: { layout: CONTENT_SIZE } }),
  );
}

/** Starts a capture, plays `legs` and opens the view `viewName` of Graph. */
export async function renderGraphInFlight(viewName, legs, settings = {}) {
  const app = await renderRunningApp(settings);
  await app.playLegs(...legs);
  await swipePager('right');
  await selectGraphView(viewName);
  return app;
}
