import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette }) => {
  const line = {
    position: 'absolute',
    left: 0,
    right: 0,
    height: metrics.controlHeight,
  } as const;
  return {
    wheel: { height: metrics.controlHeight * 3, overflow: 'hidden' },
    middle: { ...line, top: metrics.controlHeight },
    window: {
      overflow: 'hidden',
      borderRadius: metrics.controlRadius,
      backgroundColor: palette.control,
    },
    primaryWindow: { backgroundColor: palette.selected },
    row: { ...line, alignItems: 'center', justifyContent: 'center' },
    tapArea: { flex: 1, borderRadius: metrics.controlRadius },
    pressedTapArea: { backgroundColor: palette.pressed },
  };
});
