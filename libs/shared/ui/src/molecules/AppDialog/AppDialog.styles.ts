import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette }) => ({
  dialog: {
    alignSelf: 'center',
    width: 328 * metrics.scale,
    marginHorizontal: 0,
    borderWidth: 1,
    borderColor: palette.sheetOutline,
    borderRadius: metrics.sheetRadius,
    backgroundColor: palette.sheet,
  },
  // Paper gives a dialog's first child a top margin.
  scroller: { marginTop: 0 },
  content: { gap: metrics.gap, padding: 24 * metrics.scale },
  iconDisc: {
    alignSelf: 'center',
    padding: 14 * metrics.scale,
    borderRadius: metrics.controlHeight,
    backgroundColor: palette.control,
  },
  text: { textAlign: 'center' },
  actions: { gap: metrics.gap, marginTop: metrics.gap },
}));
