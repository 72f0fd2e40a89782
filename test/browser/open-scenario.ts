import { expect } from '@playwright/test';

/** Screen sizes in points, with the insets of their system bars. */
export const DEVICES = {
  '360x640': { width: 360, height: 640, insets: { top: 24, bottom: 16 } },
  '375x667': { width: 375, height: 667, insets: { top: 20, bottom: 0 } },
  '390x844': { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  '820x1180': { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

/** Opens a state from dev/preview/src/scenarios and waits until it is at rest. */
export async function openScenario(
  page,
  name,
  { device = '390x844', theme = 'day', fontScale = 1, units = 'ft-kmh' } = {},
) {
  const { width, height, insets } = DEVICES[device];
  await page.setViewportSize({ width, height });
  await page.emulateMedia({
    colorScheme: theme === 'night' ? 'dark' : 'light',
    reducedMotion: 'reduce',
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  await page.goto(
    `/?${new URLSearchParams({ scenario: name, fontScale, units })}`,
  );
  await expect(page.locator('body')).toHaveAttribute('data-status', 'ready', {
    timeout: 60_000,
  });
  await page.locator('#phone [role="button"]:visible').first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  // Dialogs and toasts fade in on JavaScript timers.
  await page.waitForTimeout(400);
}
