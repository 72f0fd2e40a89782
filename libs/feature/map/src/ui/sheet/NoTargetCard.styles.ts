import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette }) => {
  const swatchSize = 12 * metrics.scale;
  return {
    card: { gap: metrics.gap / 2 },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: metrics.margin,
    },
    entry: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: metrics.gap * 0.75,
    },
    sectorSwatch: {
      width: swatchSize,
      height: swatchSize,
      borderRadius: swatchSize / 4,
      backgroundColor: palette.accent,
    },
    faint: { opacity: 0.45 },
    courseSwatch: {
      width: swatchSize,
      height: swatchSize / 3,
      borderRadius: swatchSize,
      backgroundColor: palette.balloon,
    },
  };
});
