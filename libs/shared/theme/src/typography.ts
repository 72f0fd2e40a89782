import { Platform, type TextStyle } from 'react-native';

/** One family name per weight: Android does not pick a bundled font's weight. */
export const FONT_FAMILIES = {
  regular: 'Jost-Regular',
  medium: 'Jost-Medium',
  semiBold: 'Jost-SemiBold',
} as const;

interface VariantDefinition {
  weight: keyof typeof FONT_FAMILIES;
  size: number;
  lineHeight: number;
  /** The limit for the system's text size. Figures that are already large grow least. */
  maxScale: number;
  style?: TextStyle;
}

const VARIANTS = {
  hero: { weight: 'semiBold', size: 64, lineHeight: 72, maxScale: 1 },
  heroSmall: { weight: 'semiBold', size: 52, lineHeight: 58, maxScale: 1 },
  figureLarge: { weight: 'medium', size: 34, lineHeight: 40, maxScale: 1.1 },
  figure: { weight: 'medium', size: 24, lineHeight: 30, maxScale: 1.1 },
  figureSmall: { weight: 'medium', size: 20, lineHeight: 26, maxScale: 1.15 },
  strip: { weight: 'medium', size: 22, lineHeight: 28, maxScale: 1 },
  stripSmall: { weight: 'medium', size: 20, lineHeight: 26, maxScale: 1 },
  banner: { weight: 'medium', size: 15, lineHeight: 20, maxScale: 1.15 },
  figureStrong: { weight: 'semiBold', size: 27, lineHeight: 34, maxScale: 1 },
  wheel: { weight: 'medium', size: 22, lineHeight: 28, maxScale: 1 },
  wheelNeighbor: {
    weight: 'regular',
    size: 19,
    lineHeight: 26,
    maxScale: 1.15,
  },
  cell: { weight: 'semiBold', size: 19, lineHeight: 24, maxScale: 1.05 },
  cellLight: { weight: 'regular', size: 19, lineHeight: 24, maxScale: 1.05 },
  cellLabel: {
    weight: 'semiBold',
    size: 12,
    lineHeight: 16,
    maxScale: 1.1,
    style: { letterSpacing: 1, textTransform: 'uppercase' },
  },
  unit: { weight: 'regular', size: 13, lineHeight: 18, maxScale: 1.15 },
  display: { weight: 'semiBold', size: 32, lineHeight: 38, maxScale: 1.3 },
  title: { weight: 'semiBold', size: 24, lineHeight: 30, maxScale: 1.3 },
  button: { weight: 'medium', size: 16, lineHeight: 22, maxScale: 1.3 },
  buttonSmall: { weight: 'medium', size: 15, lineHeight: 20, maxScale: 1.3 },
  buttonCaps: {
    weight: 'semiBold',
    size: 16,
    lineHeight: 22,
    maxScale: 1.1,
    style: { letterSpacing: 1.2 },
  },
  body: { weight: 'regular', size: 16, lineHeight: 23, maxScale: 2 },
  bodyStrong: { weight: 'medium', size: 16, lineHeight: 23, maxScale: 2 },
  caption: { weight: 'regular', size: 14, lineHeight: 19, maxScale: 1.3 },
  label: {
    weight: 'semiBold',
    size: 12,
    lineHeight: 16,
    maxScale: 1.3,
    style: { letterSpacing: 1, textTransform: 'uppercase' },
  },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof VARIANTS;
export type Typography = Record<
  TextVariant,
  TextStyle & { fontFamily: string; fontSize: number; lineHeight: number }
>;

/** Jost's ascent plus descent, in em. */
const NATURAL_LINE_HEIGHT = 1.445;

/** Android centres glyphs in a line shorter than the natural one. iOS takes it all off the top. */
function getCentringStyle(fontSize: number, lineHeight: number): TextStyle {
  const translateY = (NATURAL_LINE_HEIGHT * fontSize - lineHeight) / 2;
  return Platform.OS === 'ios' && translateY > 0
    ? { transform: [{ translateY }] }
    : {};
}

/** The sizes include the system's text size, so that layouts can read them. */
export function createTypography(
  fontScale: number,
  screenScale: number,
): Typography {
  const entries = Object.entries<VariantDefinition>(VARIANTS).map(
    ([variant, definition]) => {
      const scale = Math.min(fontScale, definition.maxScale) * screenScale;
      const fontSize = Math.round(definition.size * scale);
      const lineHeight = Math.round(definition.lineHeight * scale);
      const style: TextStyle = {
        fontFamily: FONT_FAMILIES[definition.weight],
        fontSize,
        lineHeight,
        fontVariant: ['tabular-nums'],
        includeFontPadding: false,
        ...getCentringStyle(fontSize, lineHeight),
        ...definition.style,
      };
      return [variant, style];
    },
  );
  return Object.fromEntries(entries);
}
