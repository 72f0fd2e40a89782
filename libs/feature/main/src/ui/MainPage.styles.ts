import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  instruments: { flexGrow: 1, flexDirection: 'row', gap: metrics.margin },
}));
