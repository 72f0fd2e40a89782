import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  // The sheet scrolls rather than taking the height of the map's buttons.
  viewport: { flex: 1, minHeight: metrics.controlHeight * 5 },
}));
