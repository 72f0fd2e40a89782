import { type ColorName, createStyles } from '@windlayer/theme';
import type { ViewStyle } from 'react-native';
import { DOT_STYLES } from './dot-styles';

const SWATCH_SIZE = 12;

export const useStyles = createStyles(({ metrics, palette }) => {
  function createDot({
    color,
    diameter,
  }: {
    color: ColorName;
    diameter: number;
  }): ViewStyle {
    const size = diameter * metrics.scale;
    return {
      width: size,
      height: size,
      borderRadius: size / 2,
      backgroundColor: palette[color],
    };
  }
  return {
    legend: {
      // The speed axis's touch area overhangs the legend.
      pointerEvents: 'none',
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-evenly',
      paddingVertical: metrics.gap,
    },
    entry: { flexDirection: 'row', alignItems: 'center', gap: metrics.gap / 2 },
    balloon: createDot({ color: 'balloon', diameter: SWATCH_SIZE }),
    fresh: createDot(DOT_STYLES.fresh),
    recent: createDot(DOT_STYLES.recent),
    stale: createDot(DOT_STYLES.stale),
    bounds: {
      ...createDot({ color: 'steering', diameter: SWATCH_SIZE }),
      borderRadius: 2,
    },
  };
});
