import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, typography }) => ({
  // Every state is as high as a limit card, so that the plot keeps its size.
  row: {
    flexDirection: 'row',
    gap: metrics.gap,
    minHeight:
      typography.cellLabel.lineHeight +
      typography.figure.lineHeight +
      typography.unit.lineHeight +
      2 * (metrics.gap + 1),
  },
  card: { flex: 1 },
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  age: { flexDirection: 'row', alignItems: 'center', gap: metrics.gap / 2 },
}));
