import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ density, metrics }) => ({
  // A wheel's outer rows are mostly blank touch area, which a short phone uses as spacing.
  wheels: { marginBottom: density === 'compact' ? -metrics.gap : 0 },
  wheelRow: {
    flexDirection: 'row',
    gap: metrics.gap,
    marginTop: density === 'compact' ? -metrics.gap : 0,
    zIndex: 2,
  },
  boundColumn: { flex: 30 },
  centreColumn: { flex: 37 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  boundLabel: { width: '29.6%', textAlign: 'center' },
  centreLabel: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
  },
  bandRow: { flexDirection: 'row', gap: metrics.gap },

  band: { flexGrow: 1 },
  range: { minWidth: '27%' },
}));
