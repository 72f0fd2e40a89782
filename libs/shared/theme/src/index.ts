export * from './create-styles';
export { getDensity, MIN_TOUCH_SIZE } from './metrics';
export type { ColorName, Palette } from './palette';
export * from './theme';
export { FONT_FAMILIES, type TextVariant } from './typography';
