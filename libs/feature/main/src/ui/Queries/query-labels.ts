import type { QueryKind } from '@windlayer/domain';

export const QUERY_LABELS: Record<
  QueryKind,
  { button: string; extreme: string; quantity: string }
> = {
  hdgMin: { button: 'Heading−', extreme: 'Lowest', quantity: 'heading' },
  hdgMax: { button: 'Heading+', extreme: 'Highest', quantity: 'heading' },
  spdMin: { button: 'Speed−', extreme: 'Lowest', quantity: 'speed' },
  spdMax: { button: 'Speed+', extreme: 'Highest', quantity: 'speed' },
};
