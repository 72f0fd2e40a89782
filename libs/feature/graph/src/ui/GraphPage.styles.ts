import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette }) => ({
  // The table scrolls inside the height that the sheet leaves.
  panel: { flexBasis: 0 },
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: metrics.controlRadius,
    backgroundColor: palette.card,
  },
}));
