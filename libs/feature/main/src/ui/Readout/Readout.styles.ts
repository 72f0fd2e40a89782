import { createStyles, FONT_FAMILIES } from '@windlayer/theme';

export const useStyles = createStyles(
  ({ density, metrics, palette, typography }) => {
    const noteHeight = typography.caption.lineHeight;
    const speedHeight =
      typography[density === 'compact' ? 'figure' : 'figureLarge'].lineHeight;
    const row = { flexDirection: 'row', alignItems: 'center' } as const;
    return {
      readout: { flex: 1, justifyContent: 'center', alignItems: 'flex-start' },
      details: {
        minHeight: speedHeight + noteHeight,
        alignItems: 'flex-start',
      },
      emptyHero: { ...row, gap: metrics.gap },
      emptyAction: { paddingHorizontal: metrics.gap },
      noteLine: {
        ...row,
        flexWrap: 'wrap',
        minHeight: noteHeight,
        columnGap: metrics.gap,
      },
      oldBadge: {
        ...row,
        gap: 4,
        paddingHorizontal: 6,
        borderRadius: 6,
        backgroundColor: palette.caution,
      },
      bearing: { ...row, gap: 3 },
      emphasis: { fontFamily: FONT_FAMILIES.semiBold },
    };
  },
);
