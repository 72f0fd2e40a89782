import { screen } from '@testing-library/react-native';
import { createPhone } from '../support/phone';
import { renderApp, swipePager } from '../support/render-app';

it('11: swiping to Graph in an empty app says that no data is captured', async () => {
  await renderApp(await createPhone());

  await swipePager('right');

  expect(screen.getByText('No data captured yet.')).toBeOnTheScreen();
});
