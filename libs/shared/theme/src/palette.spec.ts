import { DAY_PALETTE, NIGHT_PALETTE } from './palette';

/** WCAG 2 relative luminance of #RRGGBB. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorA, colorB) {
  const luminances = [getLuminance(colorA), getLuminance(colorB)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['day', DAY_PALETTE],
  ['night', NIGHT_PALETTE],
])('flight figures by %s', (_name, palette) => {
  it.each([
    ['panelText', 'panel'],
    ['panelText', 'card'],
    ['panelText', 'balloonRow'],
    ['sheetText', 'sheet'],
    ['sheetText', 'control'],
    ['sheetTextSecondary', 'sheet'],
    ['ink', 'selected'],
  ])('reach 7:1 with %s on %s', (text, background) => {
    expect(
      getContrastRatio(palette[text], palette[background]),
    ).toBeGreaterThanOrEqual(7);
  });
});
