import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, palette }) => ({
  // Above the touch area of the readout's label, which overhangs this row on a short phone.
  row: { flexDirection: 'row', alignItems: 'center', zIndex: 2 },
  localTime: { flex: 1 },
  elapsedTime: { flex: 1, alignItems: 'flex-end' },
  captureButton: { width: metrics.controlHeight * 3 },
  runningDot: {
    width: 9 * metrics.scale,
    aspectRatio: 1,
    borderRadius: 9,
    backgroundColor: palette.white,
  },
}));
