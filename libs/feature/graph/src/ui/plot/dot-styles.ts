import type { ColorName } from '@windlayer/theme';
import type { AgeClass } from '../../feature/plot/point-paths';

/** Older dots are smaller, so that age does not rest on colour alone. */
export const DOT_STYLES: Record<
  AgeClass,
  { color: ColorName; diameter: number }
> = {
  fresh: { color: 'panelText', diameter: 8 },
  recent: { color: 'accent', diameter: 6 },
  stale: { color: 'staleDot', diameter: 4 },
};
