import { createStyles } from '@windlayer/theme';

export const KNOB_TRAVEL = 12;
const KNOB_SIZE = 9;
const TRACK_INSET = 4;

export const useStyles = createStyles(({ metrics, palette }) => ({
  row: { flexDirection: 'row', gap: metrics.gap },
  switch: { width: '37%' },
  link: { flex: 1 },
  track: {
    width: (KNOB_SIZE + KNOB_TRAVEL) * metrics.scale + 2 * TRACK_INSET,
    padding: TRACK_INSET / 2,
    borderWidth: TRACK_INSET / 2,
    borderColor: palette.sheetText,
    borderRadius: metrics.controlRadius,
  },
  trackOn: { borderColor: palette.ink, backgroundColor: palette.ink },
  knob: {
    width: KNOB_SIZE * metrics.scale,
    aspectRatio: 1,
    borderRadius: KNOB_SIZE,
    backgroundColor: palette.sheetText,
  },
  knobOn: { backgroundColor: palette.balloon },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -metrics.gap / 2,
  },
  binCount: { marginLeft: 'auto' },
}));
