const SHARED_COLORS = {
  sheetText: '#F2F7FB',
  sheetTextSecondary: '#A3C0D6',
  sheetOutline: '#2A5075',
  /** Text on the selected control and on every light fill. */
  ink: '#08243D',
  inkSecondary: '#3F6079',
  white: '#FFFFFF',
  running: '#0B7A4B',
  rangeDefault: '#1D6FE0',
  /** Custom bounds, and banners that need the pilot. */
  caution: '#FFD23F',
  /** BG-ON and the balloon's own position. */
  balloon: '#FF9F1C',
  danger: '#B3261E',
  targetOnSheet: '#F472D0',
  scrim: 'rgba(3, 13, 23, 0.72)',
  pressed: 'rgba(127, 159, 186, 0.35)',
};

export const DAY_PALETTE = {
  ...SHARED_COLORS,
  panel: '#CFE3F1',
  card: '#F4F9FD',
  panelText: '#08243D',
  panelTextSecondary: '#3F6079',
  panelOutline: '#B4CBDD',
  sheet: '#08243D',
  control: '#173B5C',
  selected: '#FFFFFF',
  /** The steering range and the shaded bounds. */
  steering: '#A9CDF7',
  target: '#B5179E',
  /** The balloon's colour where it is a thin line on the panel. */
  balloonLine: '#C76A00',
  /** The balloon's own row in the layer table. */
  balloonRow: '#FFE3B8',
  /** Readings of 5 to 15 minutes, and speed bars. */
  accent: '#1D6FE0',
  /** Marks for readings over 15 minutes old. */
  stale: '#86A6C0',
  /** Figures of such readings on a card: muted, and still 7:1. */
  staleText: '#314E66',
  /** Their dots in the graph: 3:1 on the shaded bounds. */
  staleDot: '#5F83A1',
  /** A row outside the bounds in the layer table. */
  excludedRow: '#E1EDF6',
};

export type Palette = typeof DAY_PALETTE;
export type ColorName = keyof Palette;

export const NIGHT_PALETTE: Palette = {
  ...SHARED_COLORS,
  panel: '#030D17',
  card: '#0C2033',
  panelText: '#E6F0F8',
  panelTextSecondary: '#93B1C9',
  panelOutline: '#1F3A54',
  sheet: '#0A2038',
  control: '#173653',
  selected: '#C9DDEE',
  steering: '#17467F',
  target: '#F472D0',
  balloonLine: '#FF9F1C',
  balloonRow: '#4A2F08',
  accent: '#4D9BFF',
  stale: '#4F6F8B',
  staleText: '#93B1C9',
  staleDot: '#6585A2',
  excludedRow: '#071522',
};
