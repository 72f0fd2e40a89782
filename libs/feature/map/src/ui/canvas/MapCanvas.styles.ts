import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(() => ({
  canvas: { position: 'absolute', left: 0, right: 0, overflow: 'hidden' },
}));
