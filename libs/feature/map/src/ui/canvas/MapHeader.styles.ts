import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette }) => ({
  back: { position: 'absolute', top: metrics.gap, left: metrics.margin },
  badge: {
    position: 'absolute',
    top: metrics.gap * 1.75,
    alignSelf: 'center',
    paddingHorizontal: metrics.margin,
    paddingVertical: metrics.gap,
    borderRadius: metrics.controlHeight,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
  cautionBadge: { backgroundColor: palette.caution },
}));
