import { createStyles } from '@windlayer/theme';
import type { ViewStyle } from 'react-native';

export const useStyles = createStyles(({ metrics, palette }) => {
  const createDisc = (size: number, fill: string, ring: string): ViewStyle => ({
    width: size * metrics.scale,
    height: size * metrics.scale,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: ring,
    borderRadius: size * metrics.scale,
    backgroundColor: fill,
  });
  return {
    launch: createDisc(14, palette.card, palette.panelText),
    target: createDisc(28, palette.card, palette.target),
    targetDot: createDisc(10, palette.target, palette.target),
    lastKnownPosition: createDisc(22, palette.card, palette.balloonLine),
    balloon: createDisc(26, palette.balloon, palette.white),
  };
});
