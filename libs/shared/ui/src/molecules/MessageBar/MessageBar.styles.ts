import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette, typography }) => ({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: metrics.maxContentWidth,
    paddingHorizontal: metrics.margin,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap * 1.5,
    // Covers the whole of Main's bottom row and the line below it.
    minHeight:
      metrics.controlHeight + typography.caption.lineHeight + metrics.gap,
    padding: metrics.gap * 1.5,
    borderRadius: metrics.controlRadius,
    backgroundColor: palette.selected,
    boxShadow: `0 0 16px ${palette.scrim}`,
  },
  text: { flex: 1 },
}));
