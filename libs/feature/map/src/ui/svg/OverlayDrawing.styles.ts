import { createStyles } from '@windlayer/theme';

/** The drawing extends this far beyond the viewport, so that a pan uncovers no blank edge. */
export const OVERSCAN = 160;

export const useStyles = createStyles(() => ({
  canvas: {
    position: 'absolute',
    top: -OVERSCAN,
    left: -OVERSCAN,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: { position: 'absolute' },
}));
