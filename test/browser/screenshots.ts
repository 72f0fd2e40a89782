import { test } from '@playwright/test';
import { SCENARIOS } from '@windlayer/preview';
import { resolve } from 'node:path';
import { openScenario } from './open-scenario';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');

const device = process.env.DEVICE ?? '390x844';
const fontScale = Number(process.env.FONT_SCALE ?? 1);
const units = process.env.UNITS ?? 'ft-kmh';

test.use({ deviceScaleFactor: 2 });

for (const name of Object.keys(SCENARIOS)) {
  for (const theme of ['day', 'night']) {
    test(`${name} by ${theme}`, async ({ page }) => {
      await openScenario(page, name, { device, theme, fontScale, units });
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${device}-${units}-${fontScale}/${name}-${theme}.png`,
      });
    });
  }
}
