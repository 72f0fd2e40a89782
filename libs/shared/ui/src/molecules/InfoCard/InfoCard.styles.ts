import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette }) => ({
  card: {
    justifyContent: 'center',
    paddingHorizontal: metrics.gap * 1.5,
    paddingVertical: metrics.gap,
    borderWidth: 1,
    borderColor: palette.sheetOutline,
    borderRadius: metrics.controlRadius,
  },
}));
