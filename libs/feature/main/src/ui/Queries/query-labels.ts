import type { QueryKind } from '@windlayer/domain';

export const QUERY_LABELS: Record<
  QueryKind,
  { button: string; result: string }
> = {
  hdgMin: { button: 'Heading−', result: 'Lowest heading' },
  hdgMax: { button: 'Heading+', result: 'Highest heading' },
  spdMin: { button: 'Speed−', result: 'Lowest speed' },
  spdMax: { button: 'Speed+', result: 'Highest speed' },
};
