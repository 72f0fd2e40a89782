import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  recentre: { position: 'absolute', top: metrics.gap, right: metrics.margin },
  zoom: {
    position: 'absolute',
    right: metrics.margin,
    bottom: metrics.margin,
    gap: metrics.gap,
  },
}));
