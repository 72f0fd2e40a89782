import { expect, test } from '@playwright/test';
import { openScenario } from './open-scenario';

/** Drags from the middle of the plot and releases. */
async function dragPlot(page, offsetX, offsetY) {
  const { x, y, width, height } = await page
    .getByRole('img', { name: /^Graph of/ })
    .boundingBox();
  const start = { x: x + width / 2, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offsetX, start.y + offsetY, { steps: 20 });
  await page.mouse.up();
}

test('a tap on the plot shows the nearest bin', async ({ page }) => {
  await openScenario(page, 'graph-one-bin');

  await page
    .getByRole('img', { name: /^Graph of/ })
    .click({ position: { x: 30, y: 30 } });

  await expect(page.getByTestId('bin-readout')).toContainText(
    '1,000 ft90°18.0 km/h',
  );
});

test('a vertical drag on the plot reads bins and keeps the page', async ({
  page,
}) => {
  await openScenario(page, 'graph');

  await dragPlot(page, 0, 150);

  await expect(page.getByTestId('bin-readout')).toBeInViewport();
});

test('a horizontal drag on the plot turns the page and selects no bin', async ({
  page,
}) => {
  await openScenario(page, 'graph');

  await dragPlot(page, -150, 0);

  await expect(page.getByRole('button', { name: 'RUNNING' })).toBeInViewport();
  await expect(page.getByTestId('bin-readout')).toHaveCount(0);
});

test("the layer table opens with the balloon's layer in view on a small phone", async ({
  page,
}) => {
  await openScenario(page, 'layers-target', { device: '360x640' });

  await expect(page.getByText('You', { exact: true })).toBeInViewport({
    ratio: 1,
  });
});

test('the layer table scrolls to its lowest layer', async ({ page }) => {
  await openScenario(page, 'layers-target');

  await page.getByTestId('layer-list').hover();
  await page.mouse.wheel(0, 2000);

  await expect(page.getByTestId('layer 1,000')).toBeInViewport();
});
