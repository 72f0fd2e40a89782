import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette }) => ({
  shadow: {
    borderRadius: metrics.controlHeight,
    backgroundColor: palette.card,
    boxShadow: `0 0 0 1px ${palette.panelOutline}, 0 2px 8px ${palette.pressed}`,
  },
  button: { minWidth: 48 * metrics.scale, minHeight: 48 * metrics.scale },
}));
