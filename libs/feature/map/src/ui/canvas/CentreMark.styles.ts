import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(() => ({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
