import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { openScenario } from './open-scenario';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });
const getWheel = (page, name) => page.getByRole('slider', { name });

/** Drags from the middle of `locator` and rests before the release, so that it is no fling. */
async function dragFrom(page, locator, deltaX, deltaY) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
    steps: 40,
  });
  // The browser's velocity tracker learns of the rest only from further move events.
  for (let moveIndex = 0; moveIndex < 12; moveIndex++) {
    await page.waitForTimeout(30);
    await page.mouse.move(
      x + width / 2 + deltaX + (moveIndex % 2),
      y + height / 2 + deltaY,
    );
  }
  await page.mouse.up();
}

/** From first launch to a paused capture with at least 100 bins. Returns the bin count's text. */
async function captureFromFirstLaunch(page) {
  await page.goto('/');
  await getButton(page, 'Allow location').click();
  await getButton(page, 'START').click();
  await page.getByLabel('Playback').selectOption('60');
  const binCount = page.getByText(/^[\d,]{3,} altitudes$/);
  await binCount.waitFor({ timeout: 60_000 });
  await page.getByLabel('Playback').selectOption('0');
  return binCount.textContent();
}

test('a pilot goes from first launch through capture, graph and map to export', async ({
  page,
}) => {
  await captureFromFirstLaunch(page);
  await getButton(page, 'Graph').click();
  await expect(page.getByText('Furthest left')).toBeVisible();
  await getButton(page, 'Back to Main').click();
  await getButton(page, 'Map').click();

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export GPX').click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(/^flight-\d{8}-\d{4}\.gpx$/);
  const gpx = await readFile(await download.path(), 'utf8');
  expect(gpx.match(/<trkpt /g).length).toBeGreaterThanOrEqual(100);
});

test('a capture survives a reload', async ({ page }) => {
  const binCountText = await captureFromFirstLaunch(page);
  await getButton(page, 'RUNNING').click();
  await getButton(page, 'Stop').click();
  // The preview writes its snapshot twice a second.
  await page.waitForTimeout(1500);

  await page.reload();

  await expect(page.getByText(binCountText)).toBeVisible();
});

test('a vertical drag moves a wheel and does not turn the page', async ({
  page,
}) => {
  await openScenario(page, 'main-idle');
  await dragFrom(page, getWheel(page, 'Altitude'), 30, 4 * 48 + 10);
  await expect(getWheel(page, 'Altitude')).toHaveAttribute(
    'aria-valuetext',
    '1,200 ft',
  );
  await expect(getButton(page, 'START')).toBeInViewport();
});

test('a horizontal drag on a wheel turns the page and keeps the value', async ({
  page,
}) => {
  await openScenario(page, 'main-idle');
  await dragFrom(page, getWheel(page, 'Altitude'), 160, 20);
  await expect(page.getByText('No data captured yet.')).toBeInViewport();
  await getButton(page, 'Back to Main').click();
  await expect(getWheel(page, 'Altitude')).toHaveAttribute(
    'aria-valuetext',
    '1,000 ft',
  );
});

test('a refused bound slides back into the window', async ({ page }) => {
  await openScenario(page, 'main-longest-values');
  const wheel = getWheel(page, 'Lower bound');
  await dragFrom(page, wheel, 0, 3 * 48);
  await expect(wheel.getByText('19,900 ft')).toBeInViewport({ ratio: 0.99 });
});
