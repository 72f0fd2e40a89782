import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: metrics.gap,
    padding: metrics.margin,
  },
  text: { maxWidth: 300 * metrics.scale, textAlign: 'center' },
}));
