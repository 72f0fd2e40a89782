import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette }) => ({
  screen: { flex: 1, backgroundColor: palette.panel },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: metrics.maxContentWidth,
    gap: metrics.gap,
    paddingHorizontal: metrics.margin,
  },
  panel: { flexGrow: 1, paddingBottom: metrics.gap },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: metrics.sheetRadius,
    borderTopRightRadius: metrics.sheetRadius,
    backgroundColor: palette.sheet,
  },
  sheetContent: { flexGrow: 1, paddingTop: metrics.margin },
}));
