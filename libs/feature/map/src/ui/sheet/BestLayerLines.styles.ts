import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: metrics.gap,
  },
  phrase: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: metrics.gap * 0.75,
  },
  difference: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap / 4,
  },
}));
