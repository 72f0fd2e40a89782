import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  note: { flexDirection: 'row', gap: metrics.gap * 1.5 },
  text: { flex: 1 },
}));
