import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  card: { gap: metrics.gap / 2 },
  row: { flexDirection: 'row', gap: metrics.gap },
  field: { flex: 1, alignItems: 'flex-start' },
}));
