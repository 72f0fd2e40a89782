import { createStyles } from '@windlayer/theme';

const PLOT_HEIGHTS = { compact: 72, regular: 100, large: 170 };

export const useStyles = createStyles(({ density, metrics, typography }) => ({
  // The plot is a large enough touch target without the toggle's overhang.
  figure: {
    flexDirection: 'row',
    gap: metrics.gap,
    height: PLOT_HEIGHTS[density],
    paddingVertical: 0,
    marginVertical: 0,
    marginTop: metrics.gap / 2,
  },
  axis: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginBottom: typography.unit.lineHeight / 2,
  },
  timeAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -typography.unit.lineHeight / 2,
  },
  plot: { flex: 1 },
}));
