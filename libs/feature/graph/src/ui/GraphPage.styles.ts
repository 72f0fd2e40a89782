import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette }) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: metrics.controlRadius,
    backgroundColor: palette.card,
  },
}));
