import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  // As high as the clear button, which fills the card's corner.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: metrics.gap,
    minHeight: metrics.controlHeight,
    marginTop: -metrics.gap,
    paddingVertical: metrics.gap,
    marginRight: metrics.controlHeight - metrics.gap * 1.5,
  },
  clearButton: { position: 'absolute', top: 0, right: 0 },
}));
