import { createStyles, FONT_FAMILIES } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette, typography }) => {
  const row = { flexDirection: 'row', alignItems: 'center' } as const;

  return {
    // Two lines of a banner fit, so that the slot never changes its height.
    slot: {
      ...row,
      minHeight: Math.max(
        metrics.controlHeight,
        typography.banner.lineHeight * 2 + 4,
      ),
      paddingHorizontal: metrics.gap * 1.5,
      borderRadius: metrics.controlRadius,
    },
    strip: { justifyContent: 'space-between', backgroundColor: palette.card },
    label: { minWidth: typography.unit.fontSize * 5.5 },
    inline: { ...row, gap: 1 },
    // As wide as a heading of three digits, so that crossing north moves nothing.
    cell: {
      minWidth: typography.stripSmall.fontSize * 2.3,
      alignItems: 'flex-end',
    },
    badge: {
      ...row,
      gap: metrics.gap,
      paddingHorizontal: metrics.gap * 1.5,
      paddingVertical: 5,
      borderRadius: metrics.controlRadius - 4,
      backgroundColor: palette.caution,
    },
    banner: { gap: metrics.gap, backgroundColor: palette.caution },
    pressed: { opacity: 0.7 },
    bannerMessage: { flex: 1 },
    bannerAction: {
      fontFamily: FONT_FAMILIES.semiBold,
      textDecorationLine: 'underline',
    },
  };
});
