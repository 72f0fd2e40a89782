import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  section: { gap: metrics.gap, paddingVertical: metrics.gap },
  row: { flexDirection: 'row', gap: metrics.gap },
  /** For the child of a row that takes the remaining width. */
  wide: { flex: 1 },
  /** For a card that shows a row's value. */
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    paddingVertical: 0,
  },
  rowButton: { width: metrics.controlHeight * 1.75 },
}));
