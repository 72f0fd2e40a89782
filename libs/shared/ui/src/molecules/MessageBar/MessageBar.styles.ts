import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette }) => ({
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
    padding: metrics.gap * 1.5,
    borderRadius: metrics.controlRadius,
    backgroundColor: palette.selected,
    boxShadow: `0 0 16px ${palette.scrim}`,
  },
  text: { flex: 1 },
}));
