import { expect, test } from '@playwright/test';
import { openScenario } from './open-scenario';

async function getMarkerCentre(page, kind) {
  const { x, y, width, height } = await page
    .getByTestId(`${kind}-marker`)
    .boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function getTargetOffset(page) {
  const balloon = await getMarkerCentre(page, 'balloon');
  const target = await getMarkerCentre(page, 'target');
  return Math.hypot(target.x - balloon.x, target.y - balloon.y);
}

/** Within 5 points of `position`. */
const createNearMatcher = ({ x, y }) => ({
  x: expect.closeTo(x, -1),
  y: expect.closeTo(y, -1),
});

/** Leaves the button pressed, and the gesture active from (100, 300). */
async function startDrag(page) {
  await page.mouse.move(90, 300);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 5 });
}

const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

test('the map stays under the finger during a drag and after it', async ({
  page,
}) => {
  await openScenario(page, 'map');
  await startDrag(page);
  const start = await getMarkerCentre(page, 'balloon');
  const expected = createNearMatcher({ x: start.x + 130, y: start.y + 70 });

  await page.mouse.move(230, 370, { steps: 20 });
  await expect.poll(() => getMarkerCentre(page, 'balloon')).toEqual(expected);
  await page.mouse.up();
  await expect.poll(() => getMarkerCentre(page, 'balloon')).toEqual(expected);
});

test('a long press puts the target under the finger, also after a drag', async ({
  page,
}) => {
  await openScenario(page, 'map-target');
  await startDrag(page);
  await page.mouse.move(160, 340, { steps: 10 });
  await page.mouse.up();

  await page.mouse.click(120, 220, { delay: 800 });

  // A card of another height would move the map's centre, so this target is also in reach.
  await expect
    .poll(() => getMarkerCentre(page, 'target'))
    .toEqual(createNearMatcher({ x: 120, y: 220 }));
});

test('a pinch magnifies the map', async ({ page }) => {
  await openScenario(page, 'map-target');
  const initialOffset = await getTargetOffset(page);
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, spread) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: 195 + side * spread,
        y: 300,
      })),
    });

  await dispatchTouch('touchStart', 30);
  for (let spread = 35; spread <= 120; spread += 5)
    await dispatchTouch('touchMove', spread);
  await dispatchTouch('touchEnd', 120);

  await expect
    .poll(() => getTargetOffset(page))
    .toBeGreaterThan(2 * initialOffset);
});

test('the track ends at the balloon', async ({ page }) => {
  await openScenario(page, 'map');
  const balloon = await getMarkerCentre(page, 'balloon');
  // The simulated flight heads north, so the top of the track is its end.
  const { y } = await page.getByTestId('trackTail').boundingBox();
  expect(Math.abs(y - balloon.y)).toBeLessThan(10);
});

test('the zoom button halves the scale', async ({ page }) => {
  await openScenario(page, 'map-target');
  const initialOffset = await getTargetOffset(page);
  await pressButton(page, 'Zoom out');
  await expect
    .poll(() => getTargetOffset(page))
    .toBeCloseTo(initialOffset / 2, 0);
});

test('the whole track is in view after Stop on a small phone with large text', async ({
  page,
}) => {
  await openScenario(page, 'map-summary', {
    device: '360x640',
    fontScale: 1.3,
  });
  const viewport = await page.getByTestId('map-viewport').boundingBox();
  for (const kind of ['launch', 'lastKnownPosition']) {
    const { y } = await getMarkerCentre(page, kind);
    expect(y).toBeGreaterThan(viewport.y);
    expect(y).toBeLessThan(viewport.y + viewport.height);
  }
});

test('Export GPX hands over the file', async ({ page }) => {
  await openScenario(page, 'map-summary');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export GPX');
  expect((await download).suggestedFilename()).toBe('flight-20260614-0650.gpx');
});
