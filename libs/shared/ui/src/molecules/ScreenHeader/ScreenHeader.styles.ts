import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap * 1.5,
  },
  reversed: { flexDirection: 'row-reverse' },
  title: { flex: 1 },
}));
