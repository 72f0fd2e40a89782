import { createStyles, MIN_TOUCH_SIZE } from '@windlayer/theme';

export const useStyles = createStyles(() => ({
  toggle: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'center', zIndex: 1 },
  pressed: { opacity: 0.5 },
}));
