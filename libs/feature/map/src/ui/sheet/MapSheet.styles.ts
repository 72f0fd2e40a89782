import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  actions: { flexDirection: 'row', gap: metrics.gap },
  action: { flex: 1 },
}));
