import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  panel: { flexGrow: 0, paddingBottom: metrics.margin },
  sheet: { flexGrow: 1 },
  version: { paddingBottom: metrics.gap, textAlign: 'center' },
}));
