/** `compact` is a short phone, `large` a tablet with height to spare. */
export type Density = 'compact' | 'regular' | 'large';

export const MIN_TOUCH_SIZE = 44;

export interface Metrics {
  /** Multiplies text and icon sizes. */
  scale: number;
  controlHeight: number;
  /** Between neighbouring controls. */
  gap: number;
  /** Between the screen's edge and its content. */
  margin: number;
  controlRadius: number;
  sheetRadius: number;
  maxContentWidth: number;
}

const REGULAR_METRICS: Metrics = {
  scale: 1,
  controlHeight: 48,
  gap: 8,
  margin: 16,
  controlRadius: 14,
  sheetRadius: 28,
  maxContentWidth: 640,
};

export const METRICS: Record<Density, Metrics> = {
  compact: {
    ...REGULAR_METRICS,
    controlHeight: MIN_TOUCH_SIZE,
    gap: 6,
    margin: 12,
  },
  regular: REGULAR_METRICS,
  large: {
    ...REGULAR_METRICS,
    scale: 1.4,
    controlHeight: 64,
    gap: 12,
    margin: 32,
    maxContentWidth: 840,
  },
};

/** `height` excludes the system bars. */
export function getDensity(width: number, height: number): Density {
  if (width >= 700 && height >= 1000) return 'large';
  return height < 740 || width < 375 ? 'compact' : 'regular';
}
