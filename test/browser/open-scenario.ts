import { expect } from '@playwright/test';

/** Screen sizes in points, with the insets of their system bars. */
export const DEVICES = {
  '360x640': { width: 360, height: 640, insets: { top: 24, bottom: 16 } },
  '375x667': { width: 375, height: 667, insets: { top: 20, bottom: 0 } },
  '390x844': { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  '820x1180': { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

/** Insets, dialogs and toasts settle on transitions and JavaScript timers. */
const SETTLE_TIME_MS = 200;

const sessions = new WeakMap();

async function setScreen(page, device) {
  const { width, height, insets } = DEVICES[device];
  if (!sessions.has(page))
    sessions.set(page, await page.context().newCDPSession(page));
  await sessions
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/** The preview reads `fontScale` from the address whenever the window changes size. */
export async function emulateDevice(page, device, fontScale) {
  await page.evaluate(
    (search) => history.replaceState(null, '', search),
    `?fontScale=${fontScale}`,
  );
  await setScreen(page, device);
  await page.waitForTimeout(SETTLE_TIME_MS);
}

export async function emulateTheme(page, theme) {
  await page.emulateMedia({
    colorScheme: theme === 'night' ? 'dark' : 'light',
    reducedMotion: 'reduce',
  });
  await page.waitForTimeout(SETTLE_TIME_MS);
}

/** Opens a state from dev/preview/src/scenarios and waits until it is at rest. */
export async function openScenario(
  page,
  name,
  { device = '390x844', theme = 'day', fontScale = 1, units = 'ft-kmh' } = {},
) {
  await setScreen(page, device);
  await emulateTheme(page, theme);
  await page.goto(
    `/?${new URLSearchParams({ scenario: name, fontScale, units })}`,
  );
  await expect(page.locator('body')).toHaveAttribute('data-status', 'ready', {
    timeout: 60_000,
  });
  await page.locator('#phone [role="button"]:visible').first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(2 * SETTLE_TIME_MS);
}
