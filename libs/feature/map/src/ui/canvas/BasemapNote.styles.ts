import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette }) => ({
  note: {
    position: 'absolute',
    left: metrics.margin,
    bottom: metrics.gap,
    paddingHorizontal: metrics.gap / 2,
    borderRadius: metrics.gap,
    backgroundColor: palette.panel,
    pointerEvents: 'none',
  },
}));
