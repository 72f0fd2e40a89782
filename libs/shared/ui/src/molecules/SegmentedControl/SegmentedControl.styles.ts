import { createStyles, MIN_TOUCH_SIZE } from '@windlayer/theme';

const THUMB_INSET = 3;

export const useStyles = createStyles(({ metrics, palette }) => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: metrics.controlRadius,
    backgroundColor: palette.control,
  },
  caption: { paddingLeft: metrics.gap * 1.5, paddingRight: 2 },
  segment: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: metrics.controlHeight,
    padding: THUMB_INSET,
    borderRadius: metrics.controlRadius,
  },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.controlRadius - THUMB_INSET,
  },
  selectedThumb: { backgroundColor: palette.selected },
}));
