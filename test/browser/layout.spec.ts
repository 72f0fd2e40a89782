import { expect, test } from '@playwright/test';
import { SCENARIOS } from '@windlayer/preview';
import { findLayoutFaults } from './find-layout-faults';
import {
  DEVICES,
  emulateDevice,
  emulateTheme,
  openScenario,
} from './open-scenario';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
];

/** Text must reach 4.5:1 at any size, and every control needs a name. */
function findAccessibilityFaults(page) {
  return page.evaluate(async (rules) => {
    window.axe.configure({
      checks: [
        {
          id: 'color-contrast',
          options: {
            ignoreUnicode: true,
            contrastRatio: {
              normal: { expected: 4.5 },
              large: { expected: 4.5 },
            },
          },
        },
      ],
    });
    const { violations } = await window.axe.run('#phone', { runOnly: rules });
    return violations.flatMap(({ nodes }) =>
      nodes.map((node) => `${node.html}: ${node.failureSummary}`),
    );
  }, AXE_RULES);
}

async function expectCleanLayouts(page) {
  for (const fontScale of [1, 1.3]) {
    for (const device of Object.keys(DEVICES)) {
      await emulateDevice(page, device, fontScale);
      await expect
        .configure({ soft: true })
        .poll(() => page.evaluate(findLayoutFaults), {
          message: `${device} at text scale ${fontScale}`,
          timeout: 3000,
        })
        .toEqual([]);
    }
  }
}

for (const name of Object.keys(SCENARIOS)) {
  test(`${name} meets the layout and accessibility rules`, async ({ page }) => {
    await openScenario(page, name);
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
    for (const theme of ['day', 'night']) {
      await emulateTheme(page, theme);
      expect.soft(await findAccessibilityFaults(page), theme).toEqual([]);
    }
    await expectCleanLayouts(page);
  });
}

for (const name of Object.keys(SCENARIOS).filter((name) =>
  /longest|20000|gaps|touched|summary|bounds/.test(name),
)) {
  test(`${name} meets the layout rules in metres and knots`, async ({
    page,
  }) => {
    await openScenario(page, name, { units: 'm-kn' });
    await expectCleanLayouts(page);
  });
}

for (const device of ['375x667', '390x844', '820x1180']) {
  test(`Main fits ${device} without scrolling`, async ({ page }) => {
    await openScenario(page, 'main-longest-values', { device });
    await expect(page.getByText('3 altitudes')).toBeInViewport({ ratio: 0.99 });
  });
}

test('a banner moves no control', async ({ page }) => {
  const getWheelBounds = async (scenarioName) => {
    await openScenario(page, scenarioName, {
      device: '360x640',
      fontScale: 1.3,
    });
    return page.getByRole('slider', { name: 'Altitude' }).boundingBox();
  };
  expect(await getWheelBounds('main-location-off')).toEqual(
    await getWheelBounds('main-idle'),
  );
});
