import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap * 1.5,
  },
  statusText: { flex: 1 },
}));
